import { buildMealItem, toFood, type Food } from '@cairnwell/core/catalogue';
import type { MealItem } from '@cairnwell/core/entities';
import {
  hasWeight,
  listPortionPresets,
  restoreSelection,
  type FoodUsage,
  type PortionPreset,
} from '@cairnwell/core/food';
import { toCustomFood, type PackagedFood } from '@cairnwell/core/products';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  ActionButton,
  AdaptiveRow,
  BottomSheet,
  MIN_TARGET_SIZE,
  OptionGroup,
  PressTarget,
  Typography,
} from '@/design';
import { useSaveChanges } from '@/features/common';
import { joinDetails } from '@/i18n/common';
import { foodText } from '@/i18n/food';
import { formatMetricAmount } from '../formatting';
import { AmountStepper } from '../portion/AmountStepper';
import { NutritionPanel } from '../portion/NutritionPanel';
import { usePortionForm } from '../portion/usePortionForm';
import { listCopyChanges } from './listCopyChanges';
import { ProductCredit } from './ProductCredit';

export interface ProductAction {
  label: string;
  icon?: LucideIcon;
  /** Must call `saveChanges`, which adds the product's copy to the same commit and works once. */
  onSubmit: (item: MealItem, saveChanges: ReturnType<typeof useSaveChanges>) => unknown;
}

export interface ProductSheetProps {
  packagedFood: PackagedFood;
  /** Supplies the portion in which the food was last logged. */
  latestEntries: FoodUsage['latestEntries'];
  /** The main action comes first. */
  actions: readonly ProductAction[];
  /** Shown beside the brand. */
  trailing?: ReactNode;
  onClose: () => void;
}

function formatPreset(food: Food, { name, portion }: PortionPreset): string {
  const labels = foodText.product.presets;
  if (name === 'serving') return `${labels.serving} (${formatMetricAmount(food, portion.grams)})`;
  if (name === 'metric') return food.isDrink ? labels.millilitres : labels.grams;
  return labels[name];
}

export function ProductPortionSheet({
  packagedFood,
  latestEntries,
  newId,
  actions,
  trailing,
  onCorrect,
  onClose,
}: ProductSheetProps & { newId: string; onCorrect: () => void }): ReactElement {
  const saveChanges = useSaveChanges({ once: true });
  const customFood = toCustomFood(packagedFood, newId);
  const { brand, packGrams, origin } = customFood;
  const food = toFood(customFood);
  const lastItem = latestEntries.get(food.id);
  const form = usePortionForm(
    food,
    lastItem && hasWeight(lastItem) ? restoreSelection(food, lastItem) : food.defaultSelection,
  );
  const presets = listPortionPresets(food);
  const { portion, count } = form.typedSelection;
  const selectedPreset = presets.find(
    (preset) =>
      preset.portion.label === portion.label && (preset.isAdjustable || preset.count === count),
  );

  const submitPortion = ({ onSubmit }: ProductAction): Promise<unknown> =>
    form.submitSelection((selection) =>
      onSubmit(buildMealItem(food, selection), (changes, options) =>
        saveChanges([...listCopyChanges(packagedFood, newId), ...changes], options),
      ),
    );

  const text = foodText.product;
  const correctionButton = (
    <PressTarget label={text.correct} onPress={onCorrect} style={styles.correction}>
      <Typography variant="captionStrong" color="accent">
        {text.correct}
      </Typography>
    </PressTarget>
  );
  return (
    <BottomSheet
      title={food.name}
      onClose={onClose}
      footer={actions.map((action, index) => (
        <ActionButton
          key={index}
          label={action.label}
          icon={action.icon}
          variant={index === 0 ? 'filled' : 'outlined'}
          onPress={() => submitPortion(action)}
        />
      ))}
    >
      <AdaptiveRow distribution="spread">
        <Typography variant="caption">
          {joinDetails(
            brand,
            packGrams !== null && text.formatPack(formatMetricAmount(food, packGrams)),
            origin === 'user' && text.ownFigures,
          )}
        </Typography>
        {trailing}
      </AdaptiveRow>
      <OptionGroup
        label={text.portion}
        options={presets.map((preset) => ({ value: preset, label: formatPreset(food, preset) }))}
        value={selectedPreset}
        onChange={(preset) =>
          form.selectPortion(preset.portion, preset.name === 'metric' ? undefined : preset.count)
        }
      />
      {(selectedPreset?.isAdjustable !== false || form.isCountEdited) && (
        <AmountStepper form={form} />
      )}
      <NutritionPanel item={form.validSelection && buildMealItem(food, form.validSelection)} />
      {origin === 'openFoodFacts' ? (
        <ProductCredit trailing={correctionButton} />
      ) : (
        correctionButton
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  correction: { flexShrink: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
