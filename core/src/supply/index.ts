export { findMissedUseByDate, findOpenItem, findShortfall, getReorderLeadDays } from './forecast';
export {
  createPackFormSchema,
  createPackFormValues,
  formatPrice,
  type PackFormValues,
  type PackSettings,
} from './form';
export {
  findTemplatePack,
  getNextCreationTime,
  listUnassignedDoses,
  openPack,
} from './packChanges';
export {
  calculateDoseNumber,
  calculateSpend,
  findNewestPack,
  getLastUsableDate,
  getStockStartDate,
  isPackSuitable,
  isPastUseBy,
  isSupplyTracked,
  listStock,
  PACK_STATUSES,
  type PackStatus,
  type StockItem,
} from './packs';
