import { MEASUREMENT_KINDS, type MeasurementKind } from '@cairnwell/core/entities';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { OptionGroup, spacing } from '@/design';
import { measurementNames, weightText } from '@/i18n/weight';

/** The kinds that people measure by hand come first. */
const ORDERED_KINDS = [...new Set<MeasurementKind>(['weight', 'waist', ...MEASUREMENT_KINDS])];

interface KindSwitcherProps {
  value: MeasurementKind;
  onChange: (kind: MeasurementKind) => void;
}

export function KindSwitcher({ value, onChange }: KindSwitcherProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <OptionGroup
        label={weightText.kind}
        options={ORDERED_KINDS.map((kind) => ({ value: kind, label: measurementNames[kind] }))}
        value={value}
        onChange={onChange}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
});
