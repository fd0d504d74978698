import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile, useToday } from '@/data';
import { ActionButton, MIN_TARGET_SIZE, PressTarget, SurfaceCard, Typography } from '@/design';
import { TrackerCard } from '@/features/common';
import { trackerNames } from '@/i18n/common';
import { otherMedicinesText as text } from '@/i18n/otherMedicines';
import { DoseChecklist } from './checklist/DoseChecklist';
import { useChecklist } from './checklist/useChecklist';

function TodayChecklist({ isLarge = false }: { isLarge?: boolean }): ReactElement | null {
  const { discreetMode } = useProfile();
  const checklist = useChecklist(useToday());
  if (!checklist) return null;
  if (checklist.schedules.length > 0)
    return <DoseChecklist checklist={checklist} isDiscreet={discreetMode} isLarge={isLarge} />;
  return (
    <>
      <Typography variant={isLarge ? 'body' : 'caption'}>{text.empty.message}</Typography>
      <ActionButton
        label={text.add}
        variant={isLarge ? 'filled' : 'tonal'}
        size={isLarge ? 'large' : 'compact'}
        onPress={() => router.navigate('/medicines/schedule')}
      />
    </>
  );
}

export function OtherMedicinesCard(): ReactElement {
  return (
    <TrackerCard tracker="otherMedicines" href="/medicines">
      <TodayChecklist />
    </TrackerCard>
  );
}

export function SimpleOtherMedicinesCard(): ReactElement {
  const title = trackerNames.otherMedicines;
  return (
    <SurfaceCard role="group" aria-label={title}>
      <PressTarget label={title} onPress={() => router.navigate('/medicines')} style={styles.title}>
        <Typography variant="title">{title}</Typography>
      </PressTarget>
      <TodayChecklist isLarge />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  title: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
});
