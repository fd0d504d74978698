import type { Post } from '@cairnwell/core/moderation';
import type { UseQueryResult } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { hasErrorCode } from '@/data';
import { navigateBack, NoticeBanner, StatusMessage } from '@/design';
import { QueryStatus } from '@/features/common';
import { moderationText } from '@/i18n/moderation';

/** `validation_failed` answers a link with a malformed id. */
function isUnavailable({ error }: UseQueryResult): boolean {
  return hasErrorCode(error, 'not_found') || hasErrorCode(error, 'validation_failed');
}

/** Withholds the cached copy of a post that has since been hidden or removed. */
export function getAvailablePost<Item>(query: UseQueryResult<Item>): Item | undefined {
  return isUnavailable(query) ? undefined : query.data;
}

export function PostStatus({ query }: { query: UseQueryResult<Post> }): ReactElement {
  if (query.isSuccess && query.data.isWithheld)
    return <NoticeBanner icon={EyeOff} message={moderationText.withheld} />;
  if (!isUnavailable(query)) return <QueryStatus query={query} />;
  const { action, ...text } = moderationText.unavailable;
  return (
    <StatusMessage icon={EyeOff} {...text} action={{ label: action, onPress: navigateBack }} />
  );
}
