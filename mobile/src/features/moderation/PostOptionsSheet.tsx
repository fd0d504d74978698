import {
  blockAuthorEndpoint,
  POST_REPORT_REASONS,
  reportPostEndpoint,
  type Post,
  type PostKind,
} from '@cairnwell/core/moderation';
import { deleteRecipeEndpoint } from '@cairnwell/core/recipes';
import { withdrawSuggestionEndpoint } from '@cairnwell/core/roadmap';
import EyeOff from 'lucide-react-native/icons/eye-off';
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
  SwitchRow,
  Typography,
  type LabelledAction,
} from '@/design';
import { describeError } from '@/features/common';
import { moderationText, postKindText } from '@/i18n/moderation';
import { useUnavailablePostHandler } from './useUnavailablePostHandler';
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
  const { kind: authorKind, name: authorName } = post.author;
  // Blocking an anonymous author would reveal their other posts, so only this post is hidden.
  const blockText = authorName === null ? text.hide : moderationText.block;
  const titles = {
    menu: moderationText.options,
    report: text.report,
    block: blockText.confirmation.title,
  };
  const [step, setStep] = useState<keyof typeof titles>('menu');
  const [isAlsoBlocking, setIsAlsoBlocking] = useState(false);

  function closePost(message: string): void {
    onClose();
    showToast({ message });
    navigateBack();
  }

  const onError = useUnavailablePostHandler();
  const options = { invalidatedEndpoints: VISIBILITY_ENDPOINTS, onError };
  // A refetch of the reported post unmounts this sheet, so it waits for the block.
  const report = useEndpointMutation(reportPostEndpoint, isAlsoBlocking ? { onError } : options);
  const block = useEndpointMutation(blockAuthorEndpoint, options);
  const removal = useEndpointMutation(REMOVAL_ENDPOINTS[postKind], options);
  const error = report.error ?? block.error ?? removal.error;

  function blockPost(): void {
    block.mutate({ body: reference }, { onSuccess: () => closePost(blockText.done) });
  }

  function finishReport(): void {
    const onSuccess = (): void => closePost(moderationText.report.thanks);
    if (isAlsoBlocking) block.mutate({ body: reference }, { onSuccess });
    else onSuccess();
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
    if (step === 'block') {
      return (
        <>
          <Typography color="textSecondary">{blockText.confirmation.message}</Typography>
          <ActionButton label={blockText.confirmation.confirmLabel} onPress={blockPost} />
        </>
      );
    }
    if (step === 'report') {
      return (
        <>
          <Typography color="textSecondary">{moderationText.report.message}</Typography>
          {authorName !== null && (
            <SwitchRow
              title={moderationText.report.formatAlsoBlock(authorName)}
              value={isAlsoBlocking}
              onChange={setIsAlsoBlocking}
            />
          )}
          {POST_REPORT_REASONS.map((reason) => (
            <ActionButton
              key={reason}
              variant="tonal"
              label={moderationText.report.reasons[reason]}
              onPress={() =>
                report.mutate({ body: { ...reference, reason } }, { onSuccess: finishReport })
              }
            />
          ))}
        </>
      );
    }
    return authorKind === 'self' ? (
      <View>
        {editAction && <MenuRow icon={Pencil} title={editAction.label} onPress={editPost} />}
        <MenuRow icon={Trash} color="error" title={text.remove} onPress={removePost} />
      </View>
    ) : (
      <View>
        <MenuRow icon={Flag} title={text.report} onPress={() => setStep('report')} />
        {authorKind !== 'official' && (
          <MenuRow
            icon={authorName === null ? EyeOff : UserX}
            color="error"
            title={blockText.action}
            onPress={() => setStep('block')}
          />
        )}
      </View>
    );
  }

  return (
    <BottomSheet
      title={titles[step]}
      onClose={onClose}
      footer={error && <NoticeBanner tone="error" message={describeError(error)} />}
    >
      {renderContent()}
    </BottomSheet>
  );
}
