import type { MealItem } from '@cairnwell/core/entities';
import {
  applyPhraseAmount,
  includePhrase,
  isPhraseExcluded,
  replacePhraseItem,
  type FoodLibrary,
  type PhraseReview,
} from '@cairnwell/core/food';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View, StyleSheet } from 'react-native';
import { ActionButton, BottomSheet, spaces } from '@/design';
import { FoodSearchList } from '@/features/food';
import { speakText } from '@/i18n/speak';
import { ExcludedPhraseCard } from './ExcludedPhraseCard';
import { MatchedFoodCard } from './MatchedFoodCard';
import { PhraseCard } from './PhraseCard';

interface PhraseEditorProps {
  review: PhraseReview;
  library: FoodLibrary;
  onChange: (review: PhraseReview) => void;
}

export function PhraseEditor({ review, library, onChange }: PhraseEditorProps): ReactElement {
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
    onChange(replacePhraseItem(review, index, replacements, library));
  }

  if (isPhraseExcluded(review)) {
    return (
      <ExcludedPhraseCard
        phraseText={review.text}
        onInclude={() => onChange(includePhrase(review))}
      />
    );
  }
  const confirmedReview = { ...review, amountWarning: undefined };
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
          quotedText={quotedText}
          amountWarning={review.amountWarning}
          onConfirmAmount={() => onChange(confirmedReview)}
          onChangePortion={(editedItem) =>
            onChange(replacePhraseItem(confirmedReview, index, [editedItem], library))
          }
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
              adjustPortion={(suggestion) =>
                applyPhraseAmount(review, replacedIndex, suggestion, library)
              }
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
