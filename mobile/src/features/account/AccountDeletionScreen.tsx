import {
  deleteAccountEndpoint,
  DELETION_KEYWORD,
  deletionFormSchema,
} from '@cairnwell/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useApi, useSessionManager } from '@/data';
import { CardHeader, FormTextField, MenuRow, RowGroup, ScreenLayout, SurfaceCard } from '@/design';
import { SubmitButton, useOnlineSubmit } from '@/features/common';
import { BulletList } from '@/features/legal';
import { accountText } from '@/i18n/account';

export function AccountDeletionScreen(): ReactElement {
  const text = accountText.deletion;
  const api = useApi();
  const sessionManager = useSessionManager();
  const form = useForm({
    resolver: zodResolver(deletionFormSchema),
    defaultValues: { confirmation: '' },
  });
  const submission = useOnlineSubmit(async () => {
    await api.sendRequest(deleteAccountEndpoint, {});
    await sessionManager.clearSession('accountDeleted');
  });

  return (
    <ScreenLayout
      title={text.title}
      footer={
        <SubmitButton
          label={text.confirm}
          variant="destructive"
          submission={submission}
          onPress={form.handleSubmit(() => submission.submitRequest())}
        />
      }
    >
      <SurfaceCard>
        <CardHeader icon={TriangleAlert} color="error" title={text.heading} />
        <BulletList items={text.consequences} />
      </SurfaceCard>
      <RowGroup>
        <MenuRow
          icon={Download}
          title={text.exportFirst}
          onPress={() => router.navigate('/profile/export')}
        />
      </RowGroup>
      <SurfaceCard>
        <FormTextField
          control={form.control}
          name="confirmation"
          label={text.formatFieldLabel(DELETION_KEYWORD)}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </SurfaceCard>
    </ScreenLayout>
  );
}
