import {
  blockAuthorEndpoint,
  POST_REPORT_REASONS,
  reportPostEndpoint,
  type Post,
  type PostKind,
} from '@cairnwell/core/moderation';
import { deleteRecipeEndpoint } from '@cairnwell/core/recipes';
import { withdrawSuggestionEndpoint } from '@cairnwell/core/roadmap';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useEndpointMutation } from '@/data';
import {
  ActionButton,
  BottomSheet,
  LoadingIndicator,
  MenuRow,
  navigateBack,
  NoticeBanner,
  requestConfirmation,
  showToast,
  Typography,
  type LabelledAction,
} from '@/design';
import { describeError } from '@/features/common';
import { moderationText, postKindText } from '@/i18n/moderation';
import { VISIBILITY_ENDPOINTS } from './visibilityEndpoints';

const REMOVAL_ENDPOINTS = { recipe: deleteRecipeEndpoint, roadmapItem: withdrawSuggestionEndpoint };

export interface PostOptions {
  postKind: PostKind;
  post: Post;
  /** Offered to the author only. */
  editAction?: LabelledAction;
}

/** Edit and remove for the author; report and block for everyone else. */
export function PostOptionsSheet({
  postKind,
  post,
  editAction,
  onClose,
}: PostOptions & { onClose: () => void }): ReactElement {
  const text = postKindText[postKind];
  const reference = { postKind, postId: post.id };
  const [isReporting, setIsReporting] = useState(false);

  function closeSheet(message: string): void {
    onClose();
    showToast({ message });
  }

  function closePost(message: string): void {
    closeSheet(message);
    navigateBack();
  }

  const report = useEndpointMutation(reportPostEndpoint);
  const block = useEndpointMutation(blockAuthorEndpoint, {
    invalidatedEndpoints: VISIBILITY_ENDPOINTS,
  });
  const removal = useEndpointMutation(REMOVAL_ENDPOINTS[postKind], {
    invalidatedEndpoints: VISIBILITY_ENDPOINTS,
  });
  const error = isReporting ? report.error : (block.error ?? removal.error);

  async function blockAuthor(): Promise<void> {
    if (await requestConfirmation({ ...moderationText.block.confirmation, isDestructive: true }))
      block.mutate({ body: reference }, { onSuccess: () => closePost(moderationText.block.done) });
  }

  async function removePost(): Promise<void> {
    if (await requestConfirmation({ ...text.removeConfirmation, isDestructive: true }))
      removal.mutate({ params: { id: post.id } }, { onSuccess: () => closePost(text.removed) });
  }

  function editPost(): void {
    onClose();
    editAction?.onPress();
  }

  function renderContent(): ReactElement {
    if (report.isPending || block.isPending || removal.isPending) return <LoadingIndicator />;
    if (isReporting) {
      const onSuccess = (): void => closeSheet(moderationText.report.thanks);
      return (
        <>
          <Typography color="textSecondary">{moderationText.report.message}</Typography>
          {POST_REPORT_REASONS.map((reason) => (
            <ActionButton
              key={reason}
              variant="tonal"
              label={moderationText.report.reasons[reason]}
              onPress={() => report.mutate({ body: { ...reference, reason } }, { onSuccess })}
            />
          ))}
        </>
      );
    }
    return post.author.kind === 'self' ? (
      <View>
        {editAction && <MenuRow icon={Pencil} title={editAction.label} onPress={editPost} />}
        <MenuRow icon={Trash} color="error" title={text.remove} onPress={removePost} />
      </View>
    ) : (
      <View>
        <MenuRow icon={Flag} title={text.report} onPress={() => setIsReporting(true)} />
        {post.author.kind === 'member' && (
          <MenuRow
            icon={UserX}
            color="error"
            title={moderationText.block.action}
            onPress={blockAuthor}
          />
        )}
      </View>
    );
  }

  return (
    <BottomSheet
      title={isReporting ? text.report : moderationText.options}
      onClose={onClose}
      footer={error && <NoticeBanner tone="error" message={describeError(error)} />}
    >
      {renderContent()}
    </BottomSheet>
  );
}
