import type { LocalDate } from '@cairnwell/core/time';
import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { ActionButton, spaces } from '@/design';
import { foodText } from '@/i18n/food';

const ENTRY_METHODS = ['search', 'scan', 'speak'] as const;
const METHOD_ICONS = { search: Search, scan: ScanBarcode, speak: Mic };

interface AddFoodButtonProps {
  isMainAction?: boolean;
  earlierDate?: LocalDate;
}

function AddFoodButton({
  method,
  isMainAction,
  earlierDate,
  style,
}: AddFoodButtonProps & {
  method: (typeof ENTRY_METHODS)[number];
  style?: ViewStyle;
}): ReactElement {
  const mainVariant = method === 'speak' ? 'filled' : 'outlined';
  return (
    <ActionButton
      label={foodText.actions[method]}
      accessibilityLabel={foodText.actions[`${method}Label`]}
      icon={METHOD_ICONS[method]}
      variant={isMainAction ? mainVariant : 'tonal'}
      size={isMainAction ? 'regular' : 'compact'}
      onPress={() =>
        router.navigate({ pathname: `/food/${method}`, params: { date: earlierDate } })
      }
      style={style}
    />
  );
}

export function AddFoodButtons(props: AddFoodButtonProps): ReactElement {
  return (
    <View style={styles.row}>
      {ENTRY_METHODS.map((method) => (
        <AddFoodButton {...props} key={method} method={method} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spaces.sm },
  button: { flexGrow: 1, gap: 6, paddingHorizontal: spaces.sm },
});
