import type { WellbeingCheckin } from '@cairnwell/core/entities';
import type { LocalDate } from '@cairnwell/core/time';
import {
  createCheckinFormSchema,
  getCheckinId,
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
    resolver: zodResolver(createCheckinFormSchema()),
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

  const submitForm = handleSubmit(
    (answers) =>
      saveAndClose(
        [editRecord('wellbeingCheckin', checkinId, checkin ?? {}, { ...answers, date })],
        {
          message: wellbeingText.saved,
        },
      ),
    // The ratings may have scrolled out of view, and cannot take focus as a text field does.
    ({ mood, energy }) => {
      if (mood ?? energy) showToast({ message: wellbeingText.ratingsMissing });
    },
  );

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
