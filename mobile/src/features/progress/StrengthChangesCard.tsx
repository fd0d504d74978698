import type { DoseEntry, WeightReading } from '@cairnwell/core/entities';
import { formatMedicine, getDoseDate } from '@cairnwell/core/medication';
import { listStrengthChanges } from '@cairnwell/core/progress';
import { formatDayAndMonth } from '@cairnwell/core/time';
import { formatWeightChange } from '@cairnwell/core/units';
import { useState, type ReactElement } from 'react';
import { useProfile, useRecords, useToday } from '@/data';
import { ActionButton, MenuRow, RowGroup, Typography } from '@/design';
import { progressText } from '@/i18n/progress';

const PAGE_SIZE = 6;

interface StrengthChangesCardProps {
  doses: readonly DoseEntry[];
  weights: readonly WeightReading[];
}

export function StrengthChangesCard({
  doses,
  weights,
}: StrengthChangesCardProps): ReactElement | null {
  const { weightUnit } = useProfile();
  const today = useToday();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const plans = useRecords('medicationPlan').records;
  const changes = listStrengthChanges(doses, weights, plans, weightUnit).reverse();
  if (changes.every(({ changeKg }) => changeKg === null)) return null;
  const text = progressText.strengths;
  return (
    <RowGroup title={text.title}>
      {changes.slice(0, rowCount).map(({ firstDose, doseCount, changeKg }) => (
        <MenuRow
          key={firstDose.id}
          title={formatMedicine(firstDose)}
          subtitle={text.formatPeriod(doseCount, formatDayAndMonth(getDoseDate(firstDose), today))}
          value={changeKg === null ? undefined : formatWeightChange(changeKg, weightUnit)}
        >
          {changeKg === null && <Typography variant="caption">{text.unknownChange}</Typography>}
        </MenuRow>
      ))}
      {changes.length > rowCount && (
        <ActionButton
          label={text.showEarlier}
          variant="plain"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
