import { changePasswordEndpoint } from '@cairnwell/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type * as z from 'zod';
import { useApi } from '@/data';
import { navigateBack, NoticeBanner, ScreenLayout, showToast, SurfaceCard } from '@/design';
import { ForgotPasswordButton, PasswordField } from '@/features/auth';
import { SubmitButton, useOnlineSubmit } from '@/features/common';
import { accountText } from '@/i18n/account';
import { authText } from '@/i18n/auth';

export function PasswordChangeScreen(): ReactElement {
  const text = accountText.security;
  const api = useApi();
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(changePasswordEndpoint.body),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submission = useOnlineSubmit(async (body: z.input<typeof changePasswordEndpoint.body>) => {
    await api.sendRequest(changePasswordEndpoint, { body });
    showToast({ message: authText.passwordChanged });
    if (navigation.isFocused()) navigateBack();
  }, form);
  const submitForm = form.handleSubmit(submission.submitRequest);

  return (
    <ScreenLayout
      title={text.changePassword}
      footer={
        <SubmitButton label={text.changePassword} submission={submission} onPress={submitForm} />
      }
    >
      <SurfaceCard>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={text.currentPassword}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <ForgotPasswordButton onPress={() => router.replace('/profile/reset-password')} />
        <PasswordField
          control={form.control}
          name="newPassword"
          label={authText.newPassword}
          isNew
          onSubmitEditing={() => void submitForm()}
        />
      </SurfaceCard>
      <NoticeBanner message={text.passwordNote} />
    </ScreenLayout>
  );
}
