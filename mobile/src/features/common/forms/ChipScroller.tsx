import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, spaces } from '@/design';

interface ChipScrollerProps<Value extends string> {
  /** The group's accessible name. */
  label: string;
  values: readonly Value[];
  names: Record<Value, string>;
  selectedValue: Value;
  onChange: (value: Value) => void;
}

/** One line of radio chips that scrolls to the screen's edges. */
export function ChipScroller<Value extends string>({
  label,
  values,
  names,
  selectedValue,
  onChange,
}: ChipScrollerProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {values.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={names[value]}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spaces.lg },
  content: { gap: spaces.sm, paddingHorizontal: spaces.lg },
});
