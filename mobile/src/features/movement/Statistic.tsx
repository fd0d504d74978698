import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from '@/design';
import { joinLabelParts } from '@/i18n/common';
import { movementText } from '@/i18n/movement';

interface StatisticProps {
  label: string;
  /** Null when unknown. */
  value: string | null;
  detail?: string | null;
  isCentered?: boolean;
}

export function Statistic({ label, value, detail, isCentered }: StatisticProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={joinLabelParts(label, value ?? movementText.unknown, detail)}
    >
      <Typography variant="caption" isCentered={isCentered}>
        {label}
      </Typography>
      <Typography variant="title" isCentered={isCentered}>
        {value ?? '–'}
      </Typography>
      {detail ? (
        <Typography variant="caption" isCentered={isCentered}>
          {detail}
        </Typography>
      ) : null}
    </View>
  );
}
