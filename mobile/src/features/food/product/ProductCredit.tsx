import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spaces } from '@/design';
import { foodText } from '@/i18n/food';
import { TextLink } from './TextLink';

const SOURCE_URL = 'https://uk.openfoodfacts.org';
const LICENCE_URL = 'https://opendatacommons.org/licenses/odbl/1-0/';

/** The Open Database License requires these two links wherever product data shows. */
export function ProductCredit({ trailing }: { trailing?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <TextLink label={foodText.product.source} url={SOURCE_URL} />
      <View style={styles.licence}>
        <TextLink label={foodText.product.licence} url={LICENCE_URL} />
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the look of a caption while the targets are 44 pt.
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spaces.sm, marginVertical: -spaces.md },
  licence: { flexGrow: 1, alignItems: 'flex-start' },
});
