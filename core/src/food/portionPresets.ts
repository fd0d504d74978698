import {
  createMetricSelection,
  isSelectionInRange,
  type Food,
  type PortionSelection,
} from '../catalogue';

/** Nobody eats a quarter of a smaller pack. */
const MIN_QUARTERED_PACK_GRAMS = 300;

export interface PortionPreset extends PortionSelection {
  name: 'serving' | 'wholePack' | 'halfPack' | 'quarterPack' | 'metric';
  /** The user sets `count`. */
  isAdjustable: boolean;
}

/** Returns the one-tap portions of a food that has a pack label. */
export function listPortionPresets(food: Food): PortionPreset[] {
  const serving = food.portions.find(({ label }) => label === 'serving');
  const pack = food.portions.find(({ label }) => label === 'pack');
  const presets: PortionPreset[] = [];
  if (serving) presets.push({ name: 'serving', portion: serving, count: 1, isAdjustable: true });
  if (pack) {
    const packPreset = { portion: pack, isAdjustable: false };
    presets.push({ ...packPreset, name: 'wholePack', count: 1 });
    presets.push({ ...packPreset, name: 'halfPack', count: 0.5 });
    if (pack.grams >= MIN_QUARTERED_PACK_GRAMS)
      presets.push({ ...packPreset, name: 'quarterPack', count: 0.25 });
  }
  presets.push({ name: 'metric', ...createMetricSelection(food, 1), isAdjustable: true });
  return presets.filter(isSelectionInRange);
}
