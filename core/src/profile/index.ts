export * from './detailsForm';
export type { HeightInput } from './heightInput';
