export { classifyMessage } from './classifyMessage';
export { findRecordTopic, type RecordTopic } from './findRecordTopic';
export { hasDosingInstruction } from './hasDosingInstruction';
export { normalizeWording } from './normalizeWording';
export { listFeatures } from './regression/features';
export { TRAINING_HASH } from './regression/predictCategories';
export { calculateFeatureValue, calculateProbabilities } from './regression/probabilities';
