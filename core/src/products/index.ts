export {
  appendCheckDigit,
  getItemCode,
  normalizeBarcode,
  readScannedBarcode,
  type ScannedCode,
} from './barcode';
export {
  barcodeSchema,
  getProductEndpoint,
  searchProductsEndpoint,
  type Product,
} from './contracts';
export { convertKjToKcal, findLabelProblem, type LabelProblem } from './label';
export {
  DEFAULT_SERVING_GRAMS,
  findCustomFood,
  findFoodByBarcode,
  isStoredFood,
  listPreferredFoods,
  toCustomFood,
  type PackagedFood,
} from './customFoods';
