import type { SymptomEntry } from '@cairnwell/core/entities';
import { formatEntryTime, type LocalDate } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { MenuRow, Typography } from '@/design';
import { joinDetails, joinLabelParts } from '@/i18n/common';
import { severityNames } from '@/i18n/wellbeing';
import { openSymptom } from '../openSymptom';

interface SymptomRowProps {
  entry: SymptomEntry;
  name: string;
  today: LocalDate;
}

export function SymptomRow({ entry, name, today }: SymptomRowProps): ReactElement {
  const time = formatEntryTime(entry.at, entry, today);
  const severity = entry.severity && severityNames[entry.severity];
  return (
    <MenuRow
      title={time}
      subtitle={joinDetails(name, severity)}
      accessibilityLabel={joinLabelParts(time, name, severity, entry.note)}
      onPress={() => openSymptom(entry.id)}
    >
      {entry.note ? (
        <Typography variant="caption" color="text" numberOfLines={2}>
          {entry.note}
        </Typography>
      ) : null}
    </MenuRow>
  );
}
