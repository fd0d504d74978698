import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { NoticeBanner } from '@/design';
import { commonText } from '@/i18n/common';
import { confirmDiscard } from './confirmDiscard';

interface DraftNoticeProps {
  message: string;
  /** Called once the user has confirmed. */
  onDiscard: () => Promise<void>;
}

/** Says that a draft was restored, and offers to discard it. */
export function DraftNotice({ message, onDiscard }: DraftNoticeProps): ReactElement {
  async function discardDraft(): Promise<void> {
    if (await confirmDiscard()) await onDiscard();
  }

  return (
    <NoticeBanner
      icon={PencilLine}
      message={message}
      action={{ label: commonText.discardDraft, onPress: discardDraft }}
    />
  );
}
