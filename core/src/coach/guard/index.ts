export { classifyMessage, type GuardCategory } from './classifyMessage';
export { hasMedicineInstruction } from './hasMedicineInstruction';
