export { classifyMessage } from './classifyMessage';
export { findRecordTopic, type RecordTopic } from './findRecordTopic';
export { hasDosingInstruction } from './hasDosingInstruction';
