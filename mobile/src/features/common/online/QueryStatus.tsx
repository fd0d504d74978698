import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { isOfflineError } from '@/data';
import { LoadingIndicator, NoticeBanner, StatusMessage } from '@/design';
import { onlineText } from '@/i18n/online';
import { describeError } from './describeError';
import { useRecoveryAction } from './useRecoveryAction';

interface QueryStatusProps {
  query: {
    data: unknown;
    error: Error | null;
    isFetching: boolean;
    refetch: () => unknown;
    isFetchNextPageError?: boolean;
    fetchNextPage?: () => unknown;
  };
  /** Shown under a failure that leaves the screen without data. */
  children?: ReactNode;
}

/**
 * The loading, offline and error states of an online-only screen. It renders nothing while `query`
 * has data, except a banner when a refresh has failed.
 */
export function QueryStatus({ query, children }: QueryStatusProps): ReactElement | null {
  const action = useRecoveryAction(() =>
    query.isFetchNextPageError ? query.fetchNextPage?.() : query.refetch(),
  );
  const hasData = query.data !== undefined;
  if (!query.error || query.isFetching) return hasData ? null : <LoadingIndicator />;

  const isOffline = isOfflineError(query.error);
  const failureProps = {
    icon: isOffline ? CloudOff : CircleAlert,
    message: describeError(query.error),
    action,
  };
  if (hasData) return <NoticeBanner {...failureProps} />;
  return (
    <>
      <StatusMessage {...failureProps} title={isOffline ? onlineText.offline : onlineText.failed} />
      {children}
    </>
  );
}
