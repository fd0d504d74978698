import { createProfileDetailsSchema } from '../profile';
import { createSetupStepSchema, createTreatmentSchema, type SetupStep } from './answers';
import type { SetupDraft } from './records';

type QuestionStep = Exclude<SetupStep, 'features'>;

function hasIncompleteAnswer({ answers, details }: SetupDraft, step: QuestionStep): boolean {
  switch (step) {
    case 'medication':
      return answers.drugName.trim() !== '' && !createTreatmentSchema().safeParse(answers).success;
    case 'weight':
      return !createSetupStepSchema(step, details.weightUnit).safeParse(answers).success;
    case 'details':
      return !createProfileDetailsSchema(details.weightUnit).safeParse(details).success;
  }
}

/** Returns those of `steps` that hold input which `buildSetupRecords` would omit. */
export function listIncompleteSteps(
  draft: SetupDraft,
  steps: readonly SetupStep[],
): QuestionStep[] {
  return steps
    .filter((step) => step !== 'features')
    .filter((step) => hasIncompleteAnswer(draft, step));
}
