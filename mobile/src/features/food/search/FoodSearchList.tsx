import { toFood } from '@cairnwell/core/catalogue';
import { MAX_NAME_LENGTH, type MealItem, type Meal } from '@cairnwell/core/entities';
import { buildSuggestedItem, searchSavedMeals } from '@cairnwell/core/food';
import { findCustomFood } from '@cairnwell/core/products';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { ActionButton, IconButton, RowGroup, SearchField, spaces, StatusMessage } from '@/design';
import { commonText } from '@/i18n/common';
import { foodText } from '@/i18n/food';
import { formatSuggestionDetails } from '../formatting';
import { CustomFoodSheet } from '../library/CustomFoodSheet';
import { useSavedMeals } from '../library/useSavedMeals';
import type { MealItemListProps } from '../portion/MealItemList';
import { MealItemSheet } from '../portion/MealItemSheet';
import { QuickAddSheet } from '../portion/QuickAddSheet';
import { ProductCredit } from '../product/ProductCredit';
import { ManualEntryButtons, type ManualEntryForm } from './ManualEntryButtons';
import { ProductResults } from './ProductResults';
import { SavedMealRows } from './SavedMealRows';
import { SuggestionRow } from './SuggestionRow';
import { listRecentSuggestions, listSearchSuggestions } from './suggestions';
import { useFoodHistory } from './useFoodHistory';

/** About as many rows as fit above the keyboard. */
const INITIAL_ROW_LIMIT = 6;
const ROW_LIMIT_INCREMENT = 20;
const MIN_PRODUCT_QUERY_LENGTH = 3;

interface FoodSearchListProps extends MealItemListProps {
  /** Recent foods of this meal come first. */
  meal?: Meal;
  /** Replaces the recent foods while the search box is empty. */
  initialSuggestions?: { title: string; items: readonly MealItem[] };
  /** Omits saved meals and quick add, whose items may have no weight. Supply `initialSuggestions` with it. */
  isWeightRequired?: boolean;
  autoFocus?: boolean;
  /** Sets the portion in which each food is offered. */
  adjustPortion?: (suggestion: MealItem) => MealItem;
  /** Adds a Scan button beside the search box. */
  onScan?: () => void;
}

/** A search box with every way to add to `items`. Its parent scrolls and spaces its children. */
export function FoodSearchList({
  items,
  onChange,
  meal,
  initialSuggestions,
  isWeightRequired = false,
  autoFocus,
  adjustPortion = (suggestion) => suggestion,
  onScan,
}: FoodSearchListProps): ReactElement {
  const history = useFoodHistory();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [inputText, setInputText] = useState('');
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const [editedItem, setEditedItem] = useState<MealItem | null>(null);
  const [openForm, setOpenForm] = useState<ManualEntryForm | null>(null);
  const query = inputText.trim();
  const savedMeals = searchSavedMeals(useSavedMeals(), query);
  const areSavedMealsOffered = !isWeightRequired && (query !== '' || !initialSuggestions);
  // One more than is shown tells whether there are more.
  const suggestions = useMemo(
    () =>
      query
        ? listSearchSuggestions(query, history, rowLimit + 1)
        : (initialSuggestions?.items ?? listRecentSuggestions(meal, history, rowLimit + 1)),
    [query, history, rowLimit, meal, initialSuggestions],
  );

  function changeText(text: string): void {
    setInputText(text);
    setRowLimit(INITIAL_ROW_LIMIT);
  }

  function clearSearch(): void {
    changeText('');
    inputRef.current?.focus();
  }

  function closeSheet(): void {
    setEditedItem(null);
    setOpenForm(null);
  }

  function changeItems(nextItems: MealItem[]): void {
    if (query && nextItems.length >= items.length) clearSearch();
    closeSheet();
    onChange(nextItems);
  }

  const addItem = (item: MealItem): void => changeItems([...items, item]);
  const isEditedItemAdded = editedItem !== null && items.includes(editedItem);
  const text = foodText.search;
  const hasResults = suggestions.length > 0 || (areSavedMealsOffered && savedMeals.length > 0);
  const emptyMessage = !hasResults && (
    <StatusMessage icon={Search} color="food" {...(query ? text.noResults : text.firstUse)} />
  );
  const localItems = suggestions.slice(0, rowLimit);
  const localFoods = localItems.map(({ foodRef }) => findCustomFood(history.customFoods, foodRef));
  return (
    <>
      <View style={styles.searchRow}>
        <View style={styles.searchField}>
          <SearchField
            ref={inputRef}
            label={text.label}
            value={inputText}
            onChangeText={changeText}
            maxLength={MAX_NAME_LENGTH}
            autoFocus={autoFocus}
            autoCorrect={false}
            onClear={clearSearch}
          />
        </View>
        {onScan && (
          <IconButton
            label={foodText.actions.scanLabel}
            icon={ScanBarcode}
            isTonal
            onPress={onScan}
          />
        )}
      </View>
      {areSavedMealsOffered && (
        <SavedMealRows savedMeals={savedMeals} items={items} onChange={changeItems} />
      )}
      <RowGroup title={query ? text.results : (initialSuggestions?.title ?? text.recent)}>
        {localItems.map((suggestion, index) => {
          const addedItem = items.find(({ foodRef }) => foodRef === suggestion.foodRef);
          const item = addedItem ?? adjustPortion(suggestion);
          return (
            // Keyed by position, so that a keystroke changes text instead of mounting rows.
            <SuggestionRow
              key={index}
              name={item.name}
              details={formatSuggestionDetails(item, localFoods[index]?.brand)}
              isAdded={addedItem !== undefined}
              onPress={() => setEditedItem(item)}
              onToggle={() =>
                addedItem
                  ? changeItems(items.filter((other) => other !== addedItem))
                  : addItem(item)
              }
            />
          );
        })}
        {suggestions.length > rowLimit && (
          <ActionButton
            label={text.showMore}
            variant="plain"
            onPress={() => setRowLimit(rowLimit + ROW_LIMIT_INCREMENT)}
          />
        )}
      </RowGroup>
      {localFoods.some((food) => food?.origin === 'openFoodFacts') && <ProductCredit />}
      <ManualEntryButtons hasQuickAdd={!isWeightRequired} onOpen={setOpenForm} />
      {query.length < MIN_PRODUCT_QUERY_LENGTH ? (
        emptyMessage
      ) : (
        <ProductResults
          query={query}
          history={history}
          localItems={localItems}
          adjustPortion={adjustPortion}
          onAdd={addItem}
          emptyMessage={emptyMessage}
        />
      )}
      {editedItem && (
        <MealItemSheet
          item={editedItem}
          submitLabel={isEditedItemAdded ? commonText.done : foodText.add}
          onSubmit={(item) =>
            isEditedItemAdded
              ? changeItems(items.map((other) => (other === editedItem ? item : other)))
              : addItem(item)
          }
          onClose={closeSheet}
        />
      )}
      {openForm === 'quickAdd' && (
        <QuickAddSheet
          initialName={query}
          submitLabel={foodText.add}
          onSubmit={addItem}
          onClose={closeSheet}
        />
      )}
      {openForm === 'customFood' && (
        <CustomFoodSheet
          initialFields={{ name: query }}
          onSaved={(food) => addItem(adjustPortion(buildSuggestedItem(toFood(food))))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spaces.sm },
  searchField: { flex: 1 },
});
