import type { MealItem } from '@cairnwell/core/entities';
import type { FormSheetProps } from '@/features/common';

/** `children` are further fields, and `hasUnsavedInput` says whether they have changed. */
export interface ItemSheetProps extends Omit<FormSheetProps, 'title' | 'onSubmit'> {
  /** Receives a valid item. The caller closes the sheet. */
  onSubmit: (item: MealItem) => unknown;
}
