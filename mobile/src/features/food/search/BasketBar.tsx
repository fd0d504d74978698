import type { Meal } from '@cairnwell/core/entities';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  ActionButton,
  BottomSheet,
  createThemedStyles,
  PressTarget,
  radii,
  spaces,
  Typography,
  useAnnouncement,
  useIsStackedLayout,
  useAppTheme,
} from '@/design';
import { commonText, joinLabelParts } from '@/i18n/common';
import { foodText } from '@/i18n/food';
import { formatItemNames, formatItemsSummary } from '../formatting';
import { MealItemList, type MealItemListProps } from '../portion/MealItemList';

interface BasketBarProps extends MealItemListProps {
  meal: Meal;
  onSave: () => unknown;
}

export function BasketBar({ items, meal, onChange, onSave }: BasketBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const isStacked = useIsStackedLayout();
  const [isOpen, setIsOpen] = useState(false);
  const summary = formatItemsSummary(items);
  const itemNames = formatItemNames([...items].reverse());
  useAnnouncement(summary);

  function saveFromSheet(): void {
    setIsOpen(false);
    onSave();
  }

  return (
    <View style={styles.bar}>
      <PressTarget
        label={foodText.basket.formatReview(joinLabelParts(summary, itemNames))}
        onPress={() => setIsOpen(true)}
        style={styles.summary}
      >
        <View style={styles.text}>
          <Typography variant="label" color="accent">
            {isStacked ? foodText.formatFoodCount(items.length) : summary}
          </Typography>
          {!isStacked && (
            <Typography variant="caption" numberOfLines={1}>
              {itemNames}
            </Typography>
          )}
        </View>
        <ChevronUp size={20} color={colors.accent} />
      </PressTarget>
      <ActionButton
        label={commonText.save}
        accessibilityLabel={foodText.formatSaveTo(meal)}
        onPress={onSave}
        style={styles.save}
      />
      {isOpen && (
        <BottomSheet
          title={summary}
          onClose={() => setIsOpen(false)}
          footer={<ActionButton label={foodText.formatSaveTo(meal)} onPress={saveFromSheet} />}
        >
          <Typography variant="caption">{foodText.basket.hint}</Typography>
          <MealItemList items={items} onChange={onChange} />
        </BottomSheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, containerBorder }) => ({
  bar: { flexDirection: 'row', gap: spaces.sm },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spaces.xs,
    paddingVertical: 6,
    paddingHorizontal: spaces.lg,
    borderRadius: radii.card,
    backgroundColor: colors.accentContainer,
    ...containerBorder,
  },
  text: { flex: 1 },
  save: { paddingHorizontal: spaces.xl },
}));
