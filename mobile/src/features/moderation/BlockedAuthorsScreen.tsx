import {
  deleteBlockEndpoint,
  listBlocksEndpoint,
  type AuthorBlock,
} from '@cairnwell/core/moderation';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useEndpointMutation, useEndpointQuery } from '@/data';
import {
  ActionButton,
  ScreenLayout,
  showToast,
  StatusMessage,
  SurfaceCard,
  Typography,
  VirtualList,
} from '@/design';
import { describeError, QueryStatus } from '@/features/common';
import { moderationText } from '@/i18n/moderation';
import { VISIBILITY_ENDPOINTS } from './visibilityEndpoints';

const text = moderationText.blockList;

function BlockCard({ block }: { block: AuthorBlock }): ReactElement {
  const cardText = block.authorName === null ? text.post : text.author;
  const { mutate, isPending } = useEndpointMutation(deleteBlockEndpoint, {
    invalidatedEndpoints: VISIBILITY_ENDPOINTS,
    onSuccess: () => showToast({ message: cardText.unblocked }),
    onError: (error) => showToast({ message: describeError(error) }),
  });
  return (
    <SurfaceCard>
      <View>
        <Typography variant="label">{block.authorName ?? text.post.title}</Typography>
        <Typography variant="caption">{cardText.formatSource(block.postTitle)}</Typography>
      </View>
      <ActionButton
        label={cardText.unblock}
        accessibilityLabel={cardText.formatUnblockLabel(block.postTitle)}
        variant="tonal"
        size="compact"
        isBusy={isPending}
        onPress={() => mutate({ params: { id: block.id } })}
      />
    </SurfaceCard>
  );
}

export function BlockedAuthorsScreen(): ReactElement {
  const query = useEndpointQuery(listBlocksEndpoint, {});
  return (
    <ScreenLayout title={text.title} isScrollable={false}>
      <VirtualList
        appearance="cards"
        items={query.data?.blocks ?? []}
        getKey={(block) => block.id}
        renderItem={(block) => <BlockCard key={block.id} block={block} />}
        header={<QueryStatus query={query} />}
        emptyContent={
          query.data && (
            <SurfaceCard>
              <StatusMessage icon={UserX} {...text.empty} />
            </SurfaceCard>
          )
        }
      />
    </ScreenLayout>
  );
}
