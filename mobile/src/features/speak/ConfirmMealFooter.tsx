import type { MealItem, Meal } from '@cairnwell/core/entities';
import { isPhraseResolved, listReviewedItems, type PhraseReview } from '@cairnwell/core/food';
import type { ReactElement } from 'react';
import { ActionButton, Typography } from '@/design';
import { formatItemsSummary } from '@/features/food';
import { foodText } from '@/i18n/food';
import { speakText } from '@/i18n/speak';

interface ConfirmMealFooterProps {
  reviews: readonly PhraseReview[];
  meal: Meal;
  onConfirm: (items: MealItem[]) => unknown;
}

export function ConfirmMealFooter({
  reviews,
  meal,
  onConfirm,
}: ConfirmMealFooterProps): ReactElement {
  const items = listReviewedItems(reviews);
  const unresolvedCount = reviews.filter((review) => !isPhraseResolved(review)).length;
  const isBlocked = unresolvedCount > 0;
  const summary = items.length > 0 ? formatItemsSummary(items) : speakText.review.noItems;
  return (
    <>
      <Typography
        variant="captionStrong"
        color={isBlocked ? 'error' : 'textSecondary'}
        isCentered
        aria-live="polite"
      >
        {isBlocked ? speakText.review.formatUnresolved(unresolvedCount) : summary}
      </Typography>
      <ActionButton
        label={foodText.formatSaveTo(meal)}
        isDisabled={isBlocked || items.length === 0}
        onPress={() => onConfirm(items)}
      />
    </>
  );
}
