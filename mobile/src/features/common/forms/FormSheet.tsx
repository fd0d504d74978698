import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { ActionButton, BottomSheet } from '@/design';
import { confirmDiscard } from './confirmDiscard';
import { commonText } from '@/i18n/common';

export interface FormSheetProps {
  title: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  hasUnsavedInput?: boolean;
  onSubmit: () => unknown;
  onRemove?: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

/** A sheet with one main action, which asks before it discards input. */
export function FormSheet({
  title,
  submitLabel,
  hasUnsavedInput,
  onSubmit,
  onRemove,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  async function requestClose(): Promise<void> {
    const canClose = !hasUnsavedInput || (await confirmDiscard());
    if (canClose) onClose();
  }

  return (
    <BottomSheet
      title={title}
      onClose={() => void requestClose()}
      footer={<ActionButton label={submitLabel ?? commonText.save} onPress={onSubmit} />}
    >
      {children}
      {onRemove && (
        <ActionButton
          label={commonText.remove}
          icon={Trash}
          variant="destructive"
          size="compact"
          onPress={onRemove}
        />
      )}
    </BottomSheet>
  );
}
