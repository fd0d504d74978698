export {
  buildProfilePatch,
  convertProfileDetailsInput,
  createProfileDetailsInput,
  createProfileDetailsSchema,
  type ProfileDetails,
  type ProfileDetailsInput,
} from './detailsForm';
export type { HeightInput } from './heightInput';
