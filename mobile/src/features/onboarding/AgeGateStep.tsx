import {
  ageGateEndpoint,
  createDateOfBirthSchema,
  declineConsentEndpoint,
  isUnderAge,
  type Account,
} from '@cairnwell/core/accounts';
import { getUtcOffsetMinutes, type LocalDate } from '@cairnwell/core/time';
import { zodResolver } from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod';
import { hasErrorCode, useSessionManager, useToday, type ApiClient } from '@/data';
import { requestConfirmation } from '@/design';
import { SignOutButton, StepLayout } from '@/features/auth';
import { SubmitButton, useOnlineSubmit } from '@/features/common';
import { onboardingText } from '@/i18n/onboarding';
import { useServices, type AppServices } from '@/services';
import { blockAgeGate, isAgeGateBlocked } from './ageGateBlock';
import { DateOfBirthField } from './DateOfBirthField';

/** An under-age date deletes the account, so a typing mistake must not reach the server. */
async function confirmDateOfBirth(dob: LocalDate, today: LocalDate): Promise<boolean> {
  if (!isUnderAge(dob, today)) return true;
  const { formatConfirmationTitle, confirmation } = onboardingText.ageGate;
  return requestConfirmation({
    ...confirmation,
    title: formatConfirmationTitle(dayjs(dob).format('D\u00A0MMMM YYYY')),
  });
}

/** Resolves with null once the pending account is deleted. A blocked device never sends `dob`. */
async function submitDateOfBirth(
  api: ApiClient,
  services: AppServices,
  dob: LocalDate,
): Promise<Account | null> {
  const now = Date.now();
  if (await isAgeGateBlocked(services, now))
    return (await api.sendRequest(declineConsentEndpoint, {})).account;
  try {
    const body = { dob, utcOffsetMinutes: getUtcOffsetMinutes(now) };
    return await api.sendRequest(ageGateEndpoint, { body });
  } catch (error) {
    if (!hasErrorCode(error, 'under_age')) throw error;
    await blockAgeGate(services, now);
    return null;
  }
}

export function AgeGateStep({ api }: { api: ApiClient }): ReactElement {
  const sessionManager = useSessionManager();
  const services = useServices();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(z.object({ dob: createDateOfBirthSchema(today) })),
    defaultValues: { dob: { day: '', month: '', year: '' } },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'dob' });
  const submission = useOnlineSubmit(async (dob: LocalDate) => {
    const account = await submitDateOfBirth(api, services, dob);
    await (account
      ? sessionManager.updateAccount(account)
      : sessionManager.clearSession('underAge'));
  }, form);
  const submitForm = form.handleSubmit(async ({ dob }) => {
    if (await confirmDateOfBirth(dob, today)) await submission.submitRequest(dob);
  });

  return (
    <StepLayout
      title={onboardingText.ageGate.title}
      introduction={onboardingText.ageGate.introduction}
      headerTrailing={<SignOutButton />}
      footer={
        <SubmitButton
          label={onboardingText.continue}
          submission={submission}
          onPress={submitForm}
        />
      }
    >
      <DateOfBirthField
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
        onSubmit={() => void submitForm()}
      />
    </StepLayout>
  );
}
