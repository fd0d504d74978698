import type { PrivateRecipe } from '@cairnwell/core/entities';
import { getRecipeEndpoint } from '@cairnwell/core/recipes';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { hasErrorCode, useEndpointQuery } from '@/data';
import { MenuRow } from '@/design';
import { recipesText } from '@/i18n/recipes';

function ShareCopyRow({ privateId }: { privateId: string }): ReactElement {
  return (
    <MenuRow
      icon={Users}
      color="food"
      {...recipesText.own.share}
      onPress={() => router.navigate({ pathname: '/recipes/editor', params: { privateId } })}
    />
  );
}

/** Offers to share again once the copy has been removed. */
function SharedCopyRow({ id, privateId }: { id: string; privateId: string }): ReactElement {
  const { error } = useEndpointQuery(getRecipeEndpoint, { params: { id } });
  if (hasErrorCode(error, 'not_found')) return <ShareCopyRow privateId={privateId} />;
  return (
    <MenuRow
      icon={Users}
      color="food"
      {...recipesText.own.sharedCopy}
      onPress={() => router.navigate(`/recipes/${id}`)}
    />
  );
}

export function SharingRow({
  recipe: { id, sharedRecipeId },
}: {
  recipe: PrivateRecipe;
}): ReactElement {
  return sharedRecipeId ? (
    <SharedCopyRow id={sharedRecipeId} privateId={id} />
  ) : (
    <ShareCopyRow privateId={id} />
  );
}
