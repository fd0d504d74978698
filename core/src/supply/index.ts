export { getLastUsableDate, isPackSuitable, isPastUseBy } from '../medication/packUse';
export { findMissedUseByDate, findOpenItem, findShortfall, getReorderLeadDays } from './forecast';
export {
  createPackFormSchema,
  createPackFormValues,
  formatPrice,
  type PackFormValues,
  type PackSettings,
} from './form';
export {
  findEarlierDoseDate,
  findTemplatePack,
  getNextCreationTime,
  listUnassignedDoses,
  openPack,
} from './packChanges';
export {
  calculateDoseNumber,
  calculateSpend,
  findNewestPack,
  getStockStartDate,
  isSupplyTracked,
  listStock,
  PACK_STATUSES,
  type PackStatus,
  type StockItem,
} from './packs';
