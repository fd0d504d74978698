import type { DoseEntry } from '@cairnwell/core/entities';
import { formatMedicine } from '@cairnwell/core/medication';
import { parseTypedNumber } from '@cairnwell/core/numbers';
import { formatEntryTime, formatRelativeDateTime, toLocalDate } from '@cairnwell/core/time';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useNow, useRecords } from '@/data';
import {
  ActionButton,
  AdaptiveRow,
  Divider,
  FormEntryTimeField,
  SurfaceCard,
  Typography,
  useIsStackedLayout,
} from '@/design';
import { joinDetails } from '@/i18n/common';
import { medicationText } from '@/i18n/medication';
import { MedicineField } from '../MedicineField';
import { StrengthField } from '../StrengthField';
import type { DoseFormControl } from './useDoseForm';

interface DoseDetailsCardProps {
  control: DoseFormControl;
  drugName: string;
  /** The stored dose, when one is being edited. */
  dose: DoseEntry | undefined;
  /** The dose's position in its pen or pack. */
  positionText: string | undefined;
}

/** Summarises the strength and time, and expands into their fields. */
export function DoseDetailsCard({
  control,
  drugName,
  dose,
  positionText,
}: DoseDetailsCardProps): ReactElement {
  const now = useNow();
  const today = toLocalDate(now);
  const plans = useRecords('medicationPlan').records;
  const isStacked = useIsStackedLayout();
  const [doseText, entryTime] = useWatch({ control, name: ['doseMg', 'entryTime'] });
  const { errors } = useFormState({ control });
  const [isExpanded, setIsExpanded] = useState(dose !== undefined);
  if (!isExpanded && (errors.doseMg || errors.entryTime)) setIsExpanded(true);

  const doseMg = parseTypedNumber(doseText);
  const timeText =
    dose && dose.takenAt === entryTime?.timestamp
      ? formatEntryTime(dose.takenAt, dose, today)
      : formatRelativeDateTime(entryTime?.timestamp ?? now, today, entryTime?.utcOffsetMinutes);
  return (
    <SurfaceCard>
      <AdaptiveRow distribution="spread">
        <View style={styles.summary}>
          <Typography variant="title">
            {/* The no-break space keeps the unit on the same line as its figure. */}
            {doseMg ? formatMedicine({ drugName, doseMg }).replace(/ mg$/, '\u00A0mg') : drugName}
          </Typography>
          <Typography variant="caption">{joinDetails(timeText, positionText)}</Typography>
        </View>
        {!isExpanded && (
          <ActionButton
            label={medicationText.dose.change}
            accessibilityLabel={medicationText.dose.changeLabel}
            variant={isStacked ? 'tonal' : 'plain'}
            size="compact"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </AdaptiveRow>
      {isExpanded && (
        <>
          <Divider />
          <FormEntryTimeField control={control} name="entryTime" today={today} />
          <MedicineField
            control={control}
            name="drugName"
            drugNames={[...new Set(plans.map((plan) => plan.drugName))]}
          />
          <StrengthField control={control} name="doseMg" drugName={drugName} />
        </>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ summary: { flexShrink: 1 } });
