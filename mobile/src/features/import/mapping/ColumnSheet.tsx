import type { Column } from '@cairnwell/core/csvImport';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet, PressTarget, spaces, Typography, useAppTheme } from '@/design';
import { formatColumnName, formatSamples } from './formatColumn';

interface ColumnSheetProps {
  title: string;
  columns: readonly Column[];
  selectedIndex: number | undefined;
  onSelect: (index: number | undefined) => void;
  onClose: () => void;
}

export function ColumnSheet({
  title,
  columns,
  selectedIndex,
  onSelect,
  onClose,
}: ColumnSheetProps): ReactElement {
  const { colors } = useAppTheme();
  const choices = [
    ...columns.filter(({ header, samples }) => header || samples.length > 0),
    undefined,
  ];
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {choices.map((column) => {
          const isSelected = column?.index === selectedIndex;
          const Icon = isSelected ? CircleCheck : Circle;
          return (
            <PressTarget
              key={column?.index ?? 'none'}
              role="radio"
              aria-checked={isSelected}
              label={formatColumnName(column)}
              onPress={() => onSelect(column?.index)}
              style={styles.row}
            >
              <Icon size={24} color={isSelected ? colors.accent : colors.outline} />
              <View style={styles.text}>
                <Typography variant={isSelected ? 'label' : 'body'}>
                  {formatColumnName(column)}
                </Typography>
                {column && (
                  <Typography variant="caption" numberOfLines={2}>
                    {formatSamples(column)}
                  </Typography>
                )}
              </View>
            </PressTarget>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spaces.md,
    minHeight: 56,
    paddingVertical: spaces.xs,
  },
  text: { flex: 1 },
});
