import { router } from 'expo-router';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import type { ReactElement } from 'react';
import { MenuRow } from '@/design';
import { recipesText } from '@/i18n/recipes';

export function RecipesRow(): ReactElement {
  return (
    <MenuRow
      icon={ChefHat}
      color="food"
      title={recipesText.title}
      titleVariant="label"
      subtitle={recipesText.rowSubtitle}
      onPress={() => router.navigate('/recipes')}
    />
  );
}
