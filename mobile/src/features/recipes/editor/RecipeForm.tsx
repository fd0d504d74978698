import {
  calculateServing,
  putRecipeEndpoint,
  recipeFormSchema,
  resolveIngredients,
  type Recipe,
  type RecipeFormValues,
  type RecipeInput,
} from '@cairnwell/core/recipes';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useApi } from '@/data';
import { FormTextField, navigateBack, showToast, SurfaceCard } from '@/design';
import { SubmitButton, useOnlineSubmit } from '@/features/common';
import { PostFormLayout, useFormDraft, useInitialDraft } from '@/features/posts';
import { recipesText } from '@/i18n/recipes';
import { ServingCard } from '../ServingCard';
import { useCacheRecipe } from '../useCacheRecipe';
import { IngredientsField } from './IngredientsField';

const DEFAULT_SERVING_COUNT = 2;

function toFormValues(recipe: Recipe | undefined): RecipeFormValues {
  return {
    title: recipe?.title ?? '',
    servingCount: String(recipe?.servingCount ?? DEFAULT_SERVING_COUNT),
    ingredients: recipe?.ingredients ?? [],
    steps: recipe?.steps ?? '',
    authorName: recipe?.author.name ?? null,
  };
}

export function RecipeForm({ recipe }: { recipe?: Recipe }): ReactElement {
  const text = recipesText.form;
  const api = useApi();
  const navigation = useNavigation();
  const cacheRecipe = useCacheRecipe();
  const draft = useInitialDraft(
    `recipeDraft.${recipe?.id ?? 'new'}`,
    toFormValues(recipe),
    recipe?.id,
  );
  const form = useForm({ resolver: zodResolver(recipeFormSchema), defaultValues: draft.values });
  const { control } = form;
  const deleteDraft = useFormDraft(draft, form);
  const authorName = useController({ control, name: 'authorName' });
  const {
    field: { value: ingredientInputs, onChange: setIngredients },
    fieldState,
  } = useController({ control, name: 'ingredients' });
  const ingredients = resolveIngredients(ingredientInputs);
  const servingCount = recipeFormSchema.shape.servingCount.safeParse(
    useWatch({ control, name: 'servingCount' }),
  ).data;

  const submission = useOnlineSubmit(async (body: RecipeInput) => {
    await cacheRecipe(await api.sendRequest(putRecipeEndpoint, { params: { id: draft.id }, body }));
    await deleteDraft();
    showToast({ message: recipe ? text.saved : text.shared });
    if (!navigation.isFocused()) return;
    if (recipe) navigateBack();
    else router.replace(`/recipes/${draft.id}`);
  }, form);

  return (
    <PostFormLayout
      title={recipe ? recipesText.details.edit : recipesText.shareLabel}
      isDraftRestored={draft.isRestored}
      deleteDraft={deleteDraft}
      authorName={authorName}
      footer={
        <SubmitButton
          submission={submission}
          label={recipe ? text.save : text.submit}
          onPress={form.handleSubmit(submission.submitRequest)}
        />
      }
    >
      <SurfaceCard>
        <FormTextField control={control} name="title" label={text.title} />
        <FormTextField
          control={control}
          name="servingCount"
          label={text.servingCount}
          inputMode="numeric"
          selectTextOnFocus
        />
        <IngredientsField
          items={ingredients}
          error={fieldState.error?.message}
          onChange={setIngredients}
        />
        <FormTextField
          control={control}
          name="steps"
          label={recipesText.details.method}
          hint={text.stepsHint}
          multiline
        />
      </SurfaceCard>
      {servingCount !== undefined && ingredients.length > 0 && (
        <ServingCard
          serving={calculateServing({
            id: draft.id,
            title: draft.values.title,
            servingCount,
            ingredients,
          })}
        />
      )}
    </PostFormLayout>
  );
}
