import { toFood } from '@cairnwell/core/catalogue';
import type { MealItem } from '@cairnwell/core/entities';
import { buildSuggestedItem } from '@cairnwell/core/food';
import {
  findFoodByBarcode,
  searchProductsEndpoint,
  toCustomFood,
  type PackagedFood,
} from '@cairnwell/core/products';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useEndpointQuery } from '@/data';
import { LoadingIndicator, NoticeBanner, RowGroup } from '@/design';
import { useDebouncedValue, useRecoveryAction, useSaveChanges } from '@/features/common';
import { foodText } from '@/i18n/food';
import { useServices } from '@/services';
import { formatSuggestionDetails } from '../formatting';
import { listCopyChanges } from '../product/listCopyChanges';
import { ProductCredit } from '../product/ProductCredit';
import { ProductSheet } from '../product/ProductSheet';
import { SuggestionRow } from './SuggestionRow';
import type { RecentFoodHistory } from './useFoodHistory';

interface ProductResultsProps {
  query: string;
  history: RecentFoodHistory;
  /** The local results on screen, which are not repeated. */
  localItems: readonly MealItem[];
  adjustPortion: (suggestion: MealItem) => MealItem;
  /** Receives an item that refers to the account's copy of the product. */
  onAdd: (item: MealItem) => void;
  /** Shown once it is known that there is no product to list. */
  emptyMessage: ReactNode;
}

/** The server's products for `query`. They arrive late, so no control may follow them. */
export function ProductResults({
  query,
  history,
  localItems,
  adjustPortion,
  onAdd,
  emptyMessage,
}: ProductResultsProps): ReactElement {
  const { system } = useServices();
  const saveChanges = useSaveChanges();
  const [openFood, setOpenFood] = useState<PackagedFood | null>(null);
  const settledQuery = useDebouncedValue(query, '');
  const { data, isError, refetch } = useEndpointQuery(
    searchProductsEndpoint,
    { query: { query: settledQuery } },
    { isEnabled: settledQuery !== '' },
  );
  const recoveryAction = useRecoveryAction(refetch);
  if (settledQuery !== query || (!data && !isError)) return <LoadingIndicator />;

  function buildItem(packagedFood: PackagedFood, newId: string): MealItem {
    const food = toFood(toCustomFood(packagedFood, newId));
    return adjustPortion(buildSuggestedItem(food, history.latestEntries.get(food.id)));
  }

  function addFood(food: PackagedFood): void {
    const newId = system.createId();
    // Not awaited: a late `onAdd` would overwrite newer input. The item holds its own nutrients.
    void saveChanges(listCopyChanges(food, newId));
    onAdd(buildItem(food, newId));
  }

  const rows = (data?.items ?? [])
    .map((product) => {
      const food = findFoodByBarcode(history.customFoods, product.barcode) ?? product;
      return { barcode: product.barcode, food, item: buildItem(food, product.barcode) };
    })
    .filter(({ item }) => !localItems.some(({ foodRef }) => foodRef === item.foodRef));
  return (
    <>
      <RowGroup title={foodText.product.results}>
        {rows.map(({ barcode, food, item }) => (
          <SuggestionRow
            key={barcode}
            name={item.name}
            details={formatSuggestionDetails(item, food.brand)}
            isAdded={false}
            onPress={() => setOpenFood(food)}
            onToggle={() => void addFood(food)}
          />
        ))}
      </RowGroup>
      {!data && (
        <NoticeBanner
          icon={CloudOff}
          message={foodText.product.searchFailed}
          action={recoveryAction}
        />
      )}
      {rows.length > 0 ? <ProductCredit /> : emptyMessage}
      {openFood && (
        <ProductSheet
          packagedFood={openFood}
          latestEntries={history.latestEntries}
          actions={[
            {
              label: foodText.add,
              onSubmit: async (item, saveCopy) => (await saveCopy([])) && onAdd(item),
            },
          ]}
          onClose={() => setOpenFood(null)}
        />
      )}
    </>
  );
}
