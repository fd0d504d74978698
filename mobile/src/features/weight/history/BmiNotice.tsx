import { formatBodyHeight } from '@cairnwell/core/units';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useProfile } from '@/data';
import { NoticeBanner } from '@/design';
import { weightText } from '@/i18n/weight';

const text = weightText.bmi;

export function BmiNotice(): ReactElement {
  const { heightCm, weightUnit } = useProfile();
  if (heightCm !== null)
    return <NoticeBanner message={text.formatSource(formatBodyHeight(heightCm, weightUnit))} />;
  return (
    <NoticeBanner
      message={text.needsHeight}
      action={{ label: text.addHeight, onPress: () => router.navigate('/profile/details') }}
    />
  );
}
