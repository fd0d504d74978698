import { MAX_POST_TITLE_LENGTH } from '@cairnwell/core/moderation';
import {
  listRoadmapEndpoint,
  MAX_ROADMAP_BODY_LENGTH,
  putSuggestionEndpoint,
  suggestionSchema,
  type Suggestion,
} from '@cairnwell/core/roadmap';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useEndpointMutation } from '@/data';
import { FormTextField, showToast, SurfaceCard } from '@/design';
import { SubmitButton, useOnlineSubmit } from '@/features/common';
import { PostFormLayout, useFormDraft, useInitialDraft } from '@/features/posts';
import { moderationText } from '@/i18n/moderation';
import { roadmapText } from '@/i18n/roadmap';

const EMPTY_SUGGESTION: Suggestion = { title: '', body: '', authorName: null };

export function SuggestionScreen(): ReactElement {
  const text = roadmapText.form;
  const { formatLength } = moderationText.form;
  const navigation = useNavigation();
  const draft = useInitialDraft('suggestionDraft', EMPTY_SUGGESTION);
  const form = useForm({ resolver: zodResolver(suggestionSchema), defaultValues: draft.values });
  const { control } = form;
  const deleteDraft = useFormDraft(draft, form);
  const authorName = useController({ control, name: 'authorName' });
  const [title, body] = useWatch({ control, name: ['title', 'body'] });
  const { mutateAsync } = useEndpointMutation(putSuggestionEndpoint, {
    invalidatedEndpoints: [listRoadmapEndpoint],
  });

  const submission = useOnlineSubmit(async (suggestion: Suggestion) => {
    await mutateAsync({ params: { id: draft.id }, body: suggestion });
    await deleteDraft();
    showToast({ message: text.shared });
    if (navigation.isFocused()) router.replace(`/roadmap/${draft.id}`);
  }, form);

  return (
    <PostFormLayout
      title={text.heading}
      isDraftRestored={draft.isRestored}
      deleteDraft={deleteDraft}
      authorName={authorName}
      footer={
        <SubmitButton
          submission={submission}
          label={text.submit}
          onPress={form.handleSubmit(submission.submitRequest)}
        />
      }
    >
      <SurfaceCard>
        <FormTextField
          control={control}
          name="title"
          label={text.title}
          hint={formatLength(title.length, MAX_POST_TITLE_LENGTH)}
        />
        <FormTextField
          control={control}
          name="body"
          label={text.body}
          hint={formatLength(body.length, MAX_ROADMAP_BODY_LENGTH)}
          multiline
        />
      </SurfaceCard>
    </PostFormLayout>
  );
}
