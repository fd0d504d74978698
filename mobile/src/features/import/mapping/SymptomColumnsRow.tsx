import { listUnmappedColumns, type Column, type ColumnMapping } from '@cairnwell/core/csvImport';
import { useState, type ReactElement } from 'react';
import { ActionButton, BottomSheet, Chip, MenuRow, Typography, WrapRow } from '@/design';
import { commonText } from '@/i18n/common';
import { importText } from '@/i18n/import';

interface SymptomColumnsRowProps {
  columns: Column[];
  mapping: ColumnMapping;
  onChange: (indices: number[]) => void;
}

export function SymptomColumnsRow({
  columns,
  mapping: { symptoms = [], ...otherRoles },
  onChange,
}: SymptomColumnsRowProps): ReactElement {
  const text = importText.mapping;
  const [isOpen, setIsOpen] = useState(false);
  const isSelected = ({ index }: Column): boolean => symptoms.includes(index);
  const unmappedColumns = listUnmappedColumns(columns, otherRoles);
  const choices = columns.filter(
    (column) => isSelected(column) || (column.header && unmappedColumns.includes(column)),
  );
  const names = columns.filter(isSelected).map(({ header }) => header);

  function toggleColumn(column: Column): void {
    const otherIndices = symptoms.filter((index) => index !== column.index);
    onChange(isSelected(column) ? otherIndices : [...otherIndices, column.index]);
  }

  return (
    <>
      <MenuRow
        title={text.symptoms}
        subtitle={names.join(', ') || text.notUsed}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title={text.symptoms}
          onClose={() => setIsOpen(false)}
          footer={<ActionButton label={commonText.done} onPress={() => setIsOpen(false)} />}
        >
          <Typography color="textSecondary">{text.symptomsHint}</Typography>
          <WrapRow role="group" aria-label={text.symptoms}>
            {choices.map((column) => (
              <Chip
                key={column.index}
                role="checkbox"
                label={column.header}
                isSelected={isSelected(column)}
                onPress={() => toggleColumn(column)}
              />
            ))}
          </WrapRow>
        </BottomSheet>
      )}
    </>
  );
}
