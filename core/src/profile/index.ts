export {
  buildProfilePatch,
  convertProfileDetailsInput,
  convertWeightInput,
  createProfileDetailsInput,
  createProfileDetailsSchema,
  parseValidProfileDetails,
  type ProfileDetails,
  type ProfileDetailsInput,
} from './detailsForm';
export type { HeightInput } from './heightInput';
export { createMaintenanceFormSchema } from './maintenanceForm';
export { buildWeightUnitPatch } from './weightUnit';
