import type { ReactElement, ReactNode } from 'react';
import type { FieldError } from 'react-hook-form';
import { useProfile } from '@/data';
import { FieldFrame, navigateBack, RowGroup, ScreenLayout, SwitchRow, Typography } from '@/design';
import { DraftNotice } from '@/features/common';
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
    if (await deleteDraft()) navigateBack();
  }

  return (
    <ScreenLayout title={title} footer={footer}>
      {isDraftRestored && <DraftNotice message={text.draftRestored} onDiscard={discardDraft} />}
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
