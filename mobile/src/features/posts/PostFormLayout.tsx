import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement, ReactNode } from 'react';
import type { FieldError } from 'react-hook-form';
import { useProfile } from '@/data';
import {
  FieldFrame,
  navigateBack,
  NoticeBanner,
  RowGroup,
  ScreenLayout,
  SwitchRow,
  Typography,
} from '@/design';
import { confirmDiscard } from '@/features/common';
import { moderationText } from '@/i18n/moderation';

interface PostFormLayoutProps {
  title: string;
  isDraftRestored: boolean;
  deleteDraft: () => Promise<boolean>;
  /** The result of `useController` for `authorName`. */
  authorName: {
    field: { value: string | null; onChange: (name: string | null) => void };
    fieldState: { error?: FieldError };
  };
  footer: ReactNode;
  children: ReactNode;
}

/** Surrounds a post's own fields with the draft notice, the choice of byline and the guidelines. */
export function PostFormLayout({
  title,
  isDraftRestored,
  deleteDraft,
  authorName: { field, fieldState },
  footer,
  children,
}: PostFormLayoutProps): ReactElement {
  const text = moderationText.form;
  const { displayName } = useProfile();
  const canShowName = (field.value ?? displayName) !== null;

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirmDiscard();
    if (isConfirmed && (await deleteDraft())) navigateBack();
  }

  return (
    <ScreenLayout title={title} footer={footer}>
      {isDraftRestored && (
        <NoticeBanner
          icon={PencilLine}
          message={text.draftRestored}
          action={{ label: text.discardDraft, onPress: discardDraft }}
        />
      )}
      {children}
      {canShowName && (
        <FieldFrame error={fieldState.error?.message}>
          <RowGroup>
            <SwitchRow
              title={text.showName}
              subtitle={field.value ? text.formatShownAs(field.value) : text.anonymous}
              value={field.value !== null}
              onChange={(isShown) => field.onChange(isShown ? displayName : null)}
            />
          </RowGroup>
        </FieldFrame>
      )}
      <Typography variant="caption" isCentered>
        {canShowName ? text.guidelines : `${text.guidelines} ${text.noName}`}
      </Typography>
    </ScreenLayout>
  );
}
