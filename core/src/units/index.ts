export {
  convertCmToInches,
  convertFeetToCm,
  convertInchesToCm,
  formatBodyHeight,
  INCHES_PER_FOOT,
  splitIntoFeetAndInches,
} from './length';
export { formatGrams, formatKcal } from './nutrition';
export {
  convertMlToVolume,
  convertVolumeToMl,
  formatDrinkVolume,
  formatVolumeAmount,
  ML_PER_FLUID_OUNCE,
  VOLUME_UNIT_SYMBOLS,
} from './volume';
export {
  convertKgToPounds,
  convertPoundsToKg,
  convertStonesToKg,
  formatChange,
  formatBodyWeight,
  formatWeightChange,
  formatWeightDifference,
  KG_PER_POUND,
  KG_PER_STONE,
  POUNDS_PER_STONE,
  splitIntoStonesAndPounds,
} from './weight';
export {
  createOptionalWeightInputSchema,
  createWeightInput,
  createWeightInputSchema,
  isStonesTextComplete,
  type WeightInput,
} from './weightInput';
