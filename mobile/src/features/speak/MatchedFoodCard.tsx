import type { MealItem } from '@cairnwell/core/entities';
import {
  formatPortionRangeMessage,
  isPortionInRange,
  type PhraseReview,
} from '@cairnwell/core/food';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, NoticeBanner } from '@/design';
import { MealItemSheet, formatItemNutrition } from '@/features/food';
import { commonText } from '@/i18n/common';
import { speakText } from '@/i18n/speak';
import { PhraseCard } from './PhraseCard';

interface MatchedFoodCardProps {
  item: MealItem;
  /** The words that `item` was matched from. */
  quotedText: string;
  amountWarning: PhraseReview['amountWarning'];
  onConfirmAmount: () => void;
  onChangePortion: (item: MealItem) => void;
  onChangeFood: () => void;
  onRemove: () => void;
}

export function MatchedFoodCard({
  item,
  quotedText,
  amountWarning,
  onConfirmAmount,
  onChangePortion,
  onChangeFood,
  onRemove,
}: MatchedFoodCardProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const text = speakText.review;
  const portionLabel = item.portionLabel ?? text.editFigures;
  const isInRange = isPortionInRange(item);
  return (
    <PhraseCard
      title={item.name}
      details={formatItemNutrition(item)}
      quotedText={quotedText}
      notice={
        isInRange &&
        amountWarning && (
          <NoticeBanner
            message={text.amountWarnings[amountWarning](item.portionLabel ?? item.name)}
            action={{ label: text.confirmAmount, onPress: onConfirmAmount }}
          />
        )
      }
      error={isInRange ? undefined : formatPortionRangeMessage()}
      onRemove={onRemove}
    >
      <ActionButton
        label={portionLabel}
        accessibilityLabel={text.formatPortion(portionLabel, item.name)}
        icon={Pencil}
        variant="tonal"
        size="compact"
        onPress={() => setIsEditing(true)}
        style={styles.portion}
      />
      <ActionButton
        label={text.change}
        accessibilityLabel={text.formatChange(item.name)}
        variant="plain"
        size="compact"
        onPress={onChangeFood}
      />
      {isEditing && (
        <MealItemSheet
          item={item}
          submitLabel={commonText.done}
          onSubmit={(editedItem) => {
            setIsEditing(false);
            onChangePortion(editedItem);
          }}
          onClose={() => setIsEditing(false)}
        />
      )}
    </PhraseCard>
  );
}

const styles = StyleSheet.create({ portion: { maxWidth: '100%' } });
