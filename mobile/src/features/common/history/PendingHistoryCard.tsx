import { router, usePathname } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { selectReceivedRecordCount, useActiveSession, useStoreState, useSyncStatus } from '@/data';
import { ActionButton, CardHeader, NoticeBanner, SurfaceCard, Typography } from '@/design';
import { commonText } from '@/i18n/common';
import { historyText } from '@/i18n/history';
import { onlineText } from '@/i18n/online';

const text = historyText.pending;

export function PendingHistoryCard(): ReactElement {
  const { syncEngine } = useActiveSession();
  const { settledPhase } = useSyncStatus();
  const isLogTab = usePathname() === '/log';
  const recordCount = useStoreState(selectReceivedRecordCount);
  const recoveryAction =
    settledPhase === 'unauthorized'
      ? { label: onlineText.signInAgain, onPress: () => router.navigate('/sign-in-again') }
      : { label: commonText.retry, onPress: () => syncEngine.requestSync() };
  return (
    <SurfaceCard role="group" aria-label={text.title}>
      <CardHeader title={text.title} icon={CloudDownload} />
      <Typography variant="title">{text.formatProgress(recordCount)}</Typography>
      <Typography color="textSecondary">{text.message}</Typography>
      {settledPhase !== 'idle' && (
        <NoticeBanner message={text[settledPhase]} action={recoveryAction} />
      )}
      {!isLogTab && <ActionButton label={text.log} onPress={() => router.navigate('/log')} />}
    </SurfaceCard>
  );
}
