import { MAX_POST_TITLE_LENGTH } from '@cairnwell/core/moderation';
import { listRecipesEndpoint, RECIPE_SORTS, type RecipeSort } from '@cairnwell/core/recipes';
import { router } from 'expo-router';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useInfiniteEndpointQuery } from '@/data';
import {
  ActionButton,
  MenuRow,
  OptionGroup,
  RowGroup,
  ScreenLayout,
  SearchField,
  StatusMessage,
} from '@/design';
import { useDebouncedValue } from '@/features/common';
import { PostFeed } from '@/features/posts';
import { foodText } from '@/i18n/food';
import { recipeSortNames, recipesText } from '@/i18n/recipes';
import { RecipeCard } from './RecipeCard';

const SORT_OPTIONS = RECIPE_SORTS.map((value) => ({ value, label: recipeSortNames[value] }));

export function RecipeFeedScreen(): ReactElement {
  const [sort, setSort] = useState<RecipeSort>('topRated');
  const [inputText, setInputText] = useState('');
  const search = useDebouncedValue(inputText.trim());
  const query = useInfiniteEndpointQuery(
    listRecipesEndpoint,
    { query: { sort, search } },
    {
      keepsPreviousData: true,
      getNextInput: ({ nextCursor }) =>
        nextCursor ? { query: { sort, search, cursor: nextCursor } } : null,
    },
  );

  return (
    <ScreenLayout
      title={recipesText.title}
      isScrollable={false}
      headerTrailing={
        <ActionButton
          label={recipesText.share}
          accessibilityLabel={recipesText.shareLabel}
          icon={Plus}
          variant="tonal"
          size="compact"
          onPress={() => router.navigate('/recipes/editor')}
        />
      }
    >
      <PostFeed
        query={query}
        renderItem={(recipe) => <RecipeCard recipe={recipe} />}
        emptyContent={<StatusMessage icon={ChefHat} color="food" {...recipesText.empty} />}
        header={
          <>
            <RowGroup>
              <MenuRow
                icon={CookingPot}
                color="food"
                title={foodText.ownRecipes}
                onPress={() => router.navigate('/recipes/own')}
              />
            </RowGroup>
            <SearchField
              label={recipesText.search}
              value={inputText}
              onChangeText={setInputText}
              maxLength={MAX_POST_TITLE_LENGTH}
              onClear={() => setInputText('')}
            />
            <OptionGroup
              label={recipesText.sort}
              appearance="segments"
              options={SORT_OPTIONS}
              value={sort}
              onChange={setSort}
            />
          </>
        }
      />
    </ScreenLayout>
  );
}
