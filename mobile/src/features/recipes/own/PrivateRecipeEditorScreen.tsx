import type { PrivateRecipe } from '@cairnwell/core/entities';
import {
  privateRecipeFormSchema,
  toRecipeFormValues,
  type RecipeFields,
} from '@cairnwell/core/recipes';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { createRecord, patchRecord, type RecordChange } from '@/data';
import { ActionButton, navigateBack, ScreenLayout } from '@/design';
import { DraftNotice, useSaveChanges } from '@/features/common';
import { useFormDraft, useInitialDraft } from '@/features/posts';
import { moderationText } from '@/i18n/moderation';
import { recipesText } from '@/i18n/recipes';
import { RecipeFormFields } from '../editor/RecipeFormFields';
import { PrivateRecipeLoader } from './PrivateRecipeLoader';

function createRecipeRecord(id: string, fields: RecipeFields): RecordChange {
  return createRecord('privateRecipe', { ...fields, createdAt: Date.now() }, id);
}

function PrivateRecipeForm({ recipe }: { recipe?: PrivateRecipe }): ReactElement {
  const draft = useInitialDraft(
    `privateRecipeDraft.${recipe?.id ?? 'new'}`,
    toRecipeFormValues(recipe),
    recipe?.id,
  );
  const form = useForm({
    resolver: zodResolver(privateRecipeFormSchema),
    defaultValues: draft.values,
  });
  const deleteDraft = useFormDraft(draft, form);
  const saveAndClose = useSaveChanges({
    onSaved: recipe ? navigateBack : () => router.replace(`/recipes/own/${draft.id}`),
  });
  const saveRecipe = form.handleSubmit((fields) => {
    const change = recipe
      ? patchRecord('privateRecipe', recipe.id, fields)
      : createRecipeRecord(draft.id, fields);
    return draft.storage.closeDraft((deletion) =>
      saveAndClose([change], {
        message: recipesText.form.saved,
        canUndo: recipe !== undefined,
        ...deletion,
      }),
    );
  });

  async function discardDraft(): Promise<void> {
    if (await deleteDraft()) navigateBack();
  }

  return (
    <ScreenLayout
      title={recipe ? recipesText.details.edit : recipesText.own.create}
      footer={<ActionButton label={recipesText.own.save} onPress={saveRecipe} />}
    >
      {draft.isRestored && (
        <DraftNotice message={moderationText.form.draftRestored} onDiscard={discardDraft} />
      )}
      <RecipeFormFields control={form.control} isPrivate />
    </ScreenLayout>
  );
}

/** Edits the private recipe of the route's `id` parameter, or else creates one. */
export function PrivateRecipeEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (!id) return <PrivateRecipeForm />;
  return (
    <PrivateRecipeLoader id={id} renderRecipe={(recipe) => <PrivateRecipeForm recipe={recipe} />} />
  );
}
