import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionButton, ScreenLayout, Typography } from '@/design';
import { accountText } from '@/i18n/account';
import { ExportOptions } from './ExportOptions';

export function ConsentWithdrawalScreen(): ReactElement {
  const text = accountText.withdrawal;
  return (
    <ScreenLayout
      title={accountText.consents.withdraw}
      footer={
        <ActionButton
          label={text.continue}
          variant="destructive"
          onPress={() => router.navigate('/profile/delete')}
        />
      }
    >
      <Typography>{text.message}</Typography>
      <ExportOptions />
    </ScreenLayout>
  );
}
