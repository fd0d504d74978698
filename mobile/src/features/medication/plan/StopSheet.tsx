import { PLAN_END_REASONS } from '@cairnwell/core/entities';
import { getDoseDate, stopTreatment } from '@cairnwell/core/medication';
import { addDays } from '@cairnwell/core/time';
import { useState, type ReactElement } from 'react';
import { useRecords, useToday } from '@/data';
import {
  ActionButton,
  BottomSheet,
  DatePickerField,
  NoticeBanner,
  OptionGroup,
  Typography,
} from '@/design';
import { useSaveChanges } from '@/features/common';
import { treatmentText } from '@/i18n/treatment';
import { toPlanChanges } from '../planChanges';
import { useDoseSchedule } from '../useDoseSchedule';

const text = treatmentText.stop;

export function StopSheet({ onClose }: { onClose: () => void }): ReactElement {
  const today = useToday();
  const plans = useRecords('medicationPlan').records;
  const { lastDose } = useDoseSchedule();
  const [reason, setReason] = useState<(typeof PLAN_END_REASONS)[number]>('paused');
  const [stopDate, setStopDate] = useState(() =>
    addDays(today, lastDose && getDoseDate(lastDose) === today ? 1 : 0),
  );
  const saveChanges = useSaveChanges({ onSaved: onClose });
  const writes = stopTreatment(plans, stopDate, reason);
  const { action, explanation, saved } = text.reasons[reason];
  return (
    <BottomSheet
      title={text.title}
      onClose={onClose}
      footer={
        <ActionButton
          label={action}
          onPress={() => saveChanges(toPlanChanges(writes), { message: saved })}
        />
      }
    >
      <OptionGroup
        label={text.title}
        appearance="segments"
        value={reason}
        onChange={setReason}
        options={PLAN_END_REASONS.map((value) => ({ value, label: text.reasons[value].label }))}
      />
      <Typography>{explanation}</Typography>
      <DatePickerField
        label={text.date}
        hint={text.dateHint}
        value={stopDate}
        today={today}
        onChange={setStopDate}
      />
      {writes.some(({ type }) => type === 'delete') && <NoticeBanner message={text.laterChanges} />}
    </BottomSheet>
  );
}
