import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { ConnectionError, useActiveSession } from '@/data';
import { LoadingIndicator, NoticeBanner, StatusMessage } from '@/design';
import { commonText } from '@/i18n/common';
import { onlineText } from '@/i18n/online';
import { describeError } from './describeError';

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
  const { isExpired } = useActiveSession();
  const hasData = query.data !== undefined;
  if (!query.error || query.isFetching) return hasData ? null : <LoadingIndicator />;

  const isOffline = query.error instanceof ConnectionError;
  const retryQuery = (): unknown =>
    query.isFetchNextPageError ? query.fetchNextPage?.() : query.refetch();
  const failureProps = {
    icon: isOffline ? CloudOff : CircleAlert,
    message: describeError(query.error),
    action: isExpired
      ? { label: onlineText.signInAgain, onPress: () => router.navigate('/sign-in-again') }
      : { label: commonText.retry, onPress: retryQuery },
  };
  if (hasData) return <NoticeBanner {...failureProps} />;
  return (
    <>
      <StatusMessage {...failureProps} title={isOffline ? onlineText.offline : onlineText.failed} />
      {children}
    </>
  );
}
