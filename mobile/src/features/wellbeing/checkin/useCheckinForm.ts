import type { WellbeingCheckin } from '@cairnwell/core/entities';
import type { LocalDate } from '@cairnwell/core/time';
import {
  createCheckinFormSchema,
  getCheckinId,
  hasAnyAnswer,
  type CheckinAnswers,
  type CheckinFormValues,
} from '@cairnwell/core/wellbeing';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { deleteRecord, editRecord, readRecords, useActiveSession } from '@/data';
import { showToast } from '@/design';
import {
  confirmDiscard,
  reportActionFailure,
  useDiscardGuard,
  useSaveChanges,
} from '@/features/common';
import { wellbeingText } from '@/i18n/wellbeing';
import { useServices } from '@/services';

export type CheckinFormControl = Control<CheckinFormValues, unknown, CheckinAnswers>;

/** A date and its stored check-in, if it has one. */
export interface CheckinDay {
  date: LocalDate;
  checkin: WellbeingCheckin | undefined;
}

interface CheckinFormState extends CheckinDay {
  control: CheckinFormControl;
  isDirty: boolean;
  changeDate: (date: LocalDate) => void;
  submitForm: () => Promise<unknown>;
  removeCheckin: () => Promise<boolean>;
}

function buildFormValues(checkin: WellbeingCheckin | undefined): CheckinFormValues {
  return {
    mood: checkin?.mood ?? null,
    energy: checkin?.energy ?? null,
    appetite: checkin?.appetite ?? null,
    foodNoise: checkin?.foodNoise ?? null,
    isPeriodDay: checkin?.isPeriodDay ?? false,
    symptoms: checkin?.symptoms ?? [],
    note: checkin?.note ?? '',
  };
}

export function useCheckinForm(initialDay: CheckinDay): CheckinFormState {
  const { store } = useActiveSession();
  const { crashReporter } = useServices();
  const [{ date, checkin }, setDay] = useState(initialDay);
  const { control, formState, handleSubmit, reset } = useForm<
    CheckinFormValues,
    unknown,
    CheckinAnswers
  >({
    resolver: zodResolver(createCheckinFormSchema(checkin?.note)),
    defaultValues: buildFormValues(checkin),
  });
  const { isDirty } = formState;
  const closeForm = useDiscardGuard(isDirty);
  const saveAndClose = useSaveChanges({ onSaved: closeForm });
  const checkinId = checkin?.id ?? getCheckinId(date);

  /** Unsaved answers move between days that have no check-in. They never replace a stored one. */
  async function loadDay(nextDate: LocalDate): Promise<void> {
    if (nextDate === date) return;
    const [nextCheckin] = await readRecords(store, 'wellbeingCheckin', {
      startDate: nextDate,
      endDate: nextDate,
    });
    if (checkin ?? nextCheckin) {
      if (isDirty && !(await confirmDiscard())) return;
      reset(buildFormValues(nextCheckin));
    }
    setDay({ date: nextDate, checkin: nextCheckin });
  }

  function changeDate(nextDate: LocalDate): void {
    loadDay(nextDate).catch((error: unknown) => reportActionFailure(crashReporter, error));
  }

  const submitForm = handleSubmit((answers) => {
    if (!hasAnyAnswer(answers)) return showToast({ message: wellbeingText.answerMissing });
    // An unanswered question is no change, so another device's answer to it survives.
    const initialAnswers = checkin ?? { ...buildFormValues(undefined), note: null };
    const change = editRecord('wellbeingCheckin', checkinId, initialAnswers, { ...answers, date });
    return saveAndClose([change], { message: wellbeingText.saved });
  });

  return {
    date,
    checkin,
    control,
    isDirty,
    changeDate,
    submitForm: () => submitForm(),
    removeCheckin: () =>
      saveAndClose([deleteRecord('wellbeingCheckin', checkinId)], {
        message: wellbeingText.removed,
      }),
  };
}
