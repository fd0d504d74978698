export {
  createSetupAnswers,
  createSetupStepSchema,
  listSetupSteps,
  type SetupAnswers,
  type SetupStep,
} from './answers';
export { listIncompleteSteps } from './incompleteAnswers';
export { buildSetupRecords, type SetupDraft } from './records';
