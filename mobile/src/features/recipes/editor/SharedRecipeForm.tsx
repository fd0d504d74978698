import type { PrivateRecipe } from '@cairnwell/core/entities';
import {
  putRecipeEndpoint,
  sharedRecipeFormSchema,
  toIngredientLists,
  toRecipeFormValues,
  type Recipe,
  type RecipeInput,
} from '@cairnwell/core/recipes';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { patchRecord, useApi } from '@/data';
import { navigateBack, NoticeBanner, showToast } from '@/design';
import { SubmitButton, useOnlineSubmit, useSaveChanges } from '@/features/common';
import { PostFormLayout, useFormDraft, useInitialDraft } from '@/features/posts';
import { recipesText } from '@/i18n/recipes';
import { useCacheRecipe } from '../useCacheRecipe';
import { RecipeFormFields } from './RecipeFormFields';

interface SharedRecipeFormProps {
  /** The shared recipe to edit. */
  recipe?: Recipe;
  /** The recipe of which a copy is being shared. */
  privateRecipe?: PrivateRecipe;
}

export function SharedRecipeForm({ recipe, privateRecipe }: SharedRecipeFormProps): ReactElement {
  const text = recipesText.form;
  const api = useApi();
  const navigation = useNavigation();
  const cacheRecipe = useCacheRecipe();
  const saveChanges = useSaveChanges();
  const fields = recipe
    ? { ...recipe, ...toIngredientLists(recipe.ingredients), cookedGrams: null }
    : privateRecipe;
  const initialValues = {
    ...toRecipeFormValues(fields),
    cookedGrams: '',
    authorName: recipe?.author.name ?? null,
  };
  const draft = useInitialDraft(`recipeDraft.${fields?.id ?? 'new'}`, initialValues, recipe?.id);
  const form = useForm({
    resolver: zodResolver(sharedRecipeFormSchema),
    // A draft of release 1.0.0 lacks some fields.
    defaultValues: { ...initialValues, ...draft.values },
  });
  const deleteDraft = useFormDraft(draft, form);
  const authorName = useController({ control: form.control, name: 'authorName' });

  const submission = useOnlineSubmit(async (body: RecipeInput) => {
    await cacheRecipe(await api.sendRequest(putRecipeEndpoint, { params: { id: draft.id }, body }));
    if (privateRecipe)
      await saveChanges([
        patchRecord('privateRecipe', privateRecipe.id, { sharedRecipeId: draft.id }),
      ]);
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
      {privateRecipe && <NoticeBanner message={recipesText.own.shareNotice} />}
      <RecipeFormFields control={form.control} />
    </PostFormLayout>
  );
}
