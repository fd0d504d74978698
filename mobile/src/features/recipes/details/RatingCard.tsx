import {
  rateRecipeEndpoint,
  recipeRatingSchema,
  type Recipe,
  type RecipeRating,
} from '@cairnwell/core/recipes';
import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { useEndpointMutation } from '@/data';
import { CardHeader, NoticeBanner, SurfaceCard, Typography } from '@/design';
import { SubmitButton, useOnlineSubmit } from '@/features/common';
import { useUnavailablePostHandler } from '@/features/moderation';
import { recipesText } from '@/i18n/recipes';
import { useCacheRecipe } from '../useCacheRecipe';
import { ScoreField } from './ScoreField';

/** Below the valid range, so an unanswered field shows its message. */
const EMPTY_RATING: RecipeRating = { stars: 0, difficulty: 0 };

export function RatingCard({
  recipe: { id, author, ownRating },
}: {
  recipe: Recipe;
}): ReactElement {
  const text = recipesText.rating;
  const { mutateAsync } = useEndpointMutation(rateRecipeEndpoint, {
    onSuccess: useCacheRecipe(),
    onError: useUnavailablePostHandler(),
  });
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(recipeRatingSchema),
    values: ownRating ?? EMPTY_RATING,
  });
  const submission = useOnlineSubmit(async (body: RecipeRating) => {
    await mutateAsync({ params: { id }, body });
    AccessibilityInfo.announceForAccessibility(text.saved);
  });
  return (
    <SurfaceCard>
      <CardHeader title={ownRating ? text.title : text.prompt} icon={Star} color="food" />
      {author.kind === 'self' && <Typography variant="caption">{text.ownRecipe}</Typography>}
      <ScoreField control={control} name="stars" />
      <ScoreField control={control} name="difficulty" />
      {ownRating && !isDirty ? (
        <NoticeBanner icon={Check} message={text.saved} />
      ) : (
        <SubmitButton
          submission={submission}
          label={ownRating ? text.update : text.save}
          variant="tonal"
          onPress={handleSubmit(submission.submitRequest)}
        />
      )}
    </SurfaceCard>
  );
}
