export {
  createPackFormSchema,
  createPackFormValues,
  type PackFormValues,
  type PackSettings,
} from './form';
export {
  buildNextPackFields,
  calculateDoseNumber,
  calculateSupply,
  findMissedUseByDate,
  findPack,
  isPastUseBy,
  listMedicinePacks,
} from './packs';
