import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldFrame, fontFamilies, FormTextField, IconButton, spaces } from '@/design';
import { foodText } from '@/i18n/food';
import type { PortionForm } from './usePortionForm';

export function AmountStepper({
  form: { control, countError, changeCount },
}: {
  form: PortionForm;
}): ReactElement {
  const text = foodText.portion;
  return (
    <FieldFrame label={text.amount} error={countError}>
      <View style={styles.stepper}>
        <IconButton
          label={text.decrease}
          icon={Minus}
          isRepeatable
          isTonal
          onPress={() => changeCount(-1)}
        />
        <View style={styles.field}>
          <FormTextField
            control={control}
            name="count"
            label={text.amount}
            isLabelHidden
            error={undefined}
            isInvalid={countError !== undefined}
            inputMode="decimal"
            selectTextOnFocus
            style={styles.input}
          />
        </View>
        <IconButton
          label={text.increase}
          icon={Plus}
          isRepeatable
          isTonal
          onPress={() => changeCount(1)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spaces.md },
  field: { flex: 1 },
  input: { textAlign: 'center', fontFamily: fontFamilies.bold },
});
