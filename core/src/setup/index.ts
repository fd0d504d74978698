export {
  createSetupAnswers,
  createSetupStepSchema,
  listSetupSteps,
  type SetupAnswers,
} from './answers';
export { buildSetupRecords, type SetupDraft } from './records';
