import type { MealItem } from '@cairnwell/core/entities';
import type { PhraseReview } from '@cairnwell/core/food';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View, StyleSheet } from 'react-native';
import { ActionButton, BottomSheet, spaces } from '@/design';
import { FoodSearchList } from '@/features/food';
import { speakText } from '@/i18n/speak';
import { MatchedFoodCard } from './MatchedFoodCard';
import { PhraseCard } from './PhraseCard';

interface PhraseEditorProps {
  review: PhraseReview;
  onChange: (review: PhraseReview) => void;
}

export function PhraseEditor({ review, onChange }: PhraseEditorProps): ReactElement {
  const { height } = useWindowDimensions();
  const [replacedIndex, setReplacedIndex] = useState<number | null>(null);
  const text = speakText.review;
  const items = review.items ?? [];
  const quotedText = text.quotePhrase(review.text);
  const alternatives = review.candidates.filter(
    ({ foodRef }) => !items.some((item) => item.foodRef === foodRef),
  );

  function replaceItem(index: number, replacements: MealItem[]): void {
    setReplacedIndex(null);
    onChange({
      ...review,
      items: [...items.slice(0, index), ...replacements, ...items.slice(index + 1)],
    });
  }

  return (
    <>
      {review.items === null && (
        <PhraseCard title={quotedText} error={text.noMatch} onRemove={() => replaceItem(0, [])}>
          <ActionButton
            label={text.choose}
            accessibilityLabel={text.formatChoose(review.text)}
            icon={Search}
            variant="tonal"
            size="compact"
            onPress={() => setReplacedIndex(0)}
          />
        </PhraseCard>
      )}
      {items.map((item, index) => (
        <MatchedFoodCard
          key={index}
          item={item}
          onChangePortion={(editedItem) => replaceItem(index, [editedItem])}
          onChangeFood={() => setReplacedIndex(index)}
          onRemove={() => replaceItem(index, [])}
        />
      ))}
      {replacedIndex !== null && (
        <BottomSheet title={text.choose} onClose={() => setReplacedIndex(null)}>
          {/* At full height the search box stays in place as the number of results changes. */}
          <View style={[styles.search, { minHeight: height }]}>
            <FoodSearchList
              items={[]}
              onChange={(chosenItems) => replaceItem(replacedIndex, chosenItems)}
              initialSuggestions={
                alternatives.length > 0
                  ? { title: text.formatAlternatives(quotedText), items: alternatives }
                  : undefined
              }
            />
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ search: { gap: spaces.md, paddingTop: spaces.xs } });
