import {
  COLUMN_ROLES,
  listColumns,
  type ColumnMapping,
  type ColumnRole,
  type CsvTable,
} from '@cairnwell/core/csvImport';
import { useMemo, useState, type ReactElement } from 'react';
import { ActionButton, MenuRow, RowGroup, Typography } from '@/design';
import { joinLabelParts } from '@/i18n/common';
import { columnRoleNames, importText } from '@/i18n/import';
import { ColumnSheet } from './ColumnSheet';
import { formatColumnName, formatSamples } from './formatColumn';
import { SymptomColumnsRow } from './SymptomColumnsRow';

interface ColumnRoleListProps {
  title: string;
  table: CsvTable;
  onChange: (mapping: ColumnMapping) => void;
}

/** The roles to show even when no column has them. */
function listMainRoles(mapping: ColumnMapping): ColumnRole[] {
  return mapping.value === undefined
    ? ['date', 'weight', 'dose', 'drugName']
    : ['date', 'type', 'value', 'unit', 'drugName'];
}

export function ColumnRoleList({ title, table, onChange }: ColumnRoleListProps): ReactElement {
  const { mapping } = table;
  const [isExpanded, setIsExpanded] = useState(false);
  const [hasSymptoms] = useState(Boolean(mapping.symptoms?.length));
  const [editedRole, setEditedRole] = useState<ColumnRole | null>(null);
  const columns = useMemo(() => listColumns(table), [table]);
  const roles = COLUMN_ROLES.filter(
    (role) => isExpanded || mapping[role] !== undefined || listMainRoles(mapping).includes(role),
  );

  return (
    <>
      <RowGroup title={title}>
        {roles.map((role) => {
          const column = columns.find(({ index }) => index === mapping[role]);
          const columnName = formatColumnName(column);
          return (
            <MenuRow
              key={role}
              title={columnRoleNames[role]}
              accessibilityLabel={`${columnRoleNames[role]}: ${joinLabelParts(columnName, column && formatSamples(column))}`}
              onPress={() => setEditedRole(role)}
            >
              <Typography variant="caption" numberOfLines={2}>
                {column ? (
                  <>
                    <Typography variant="captionStrong" color="accent">
                      {columnName}
                    </Typography>
                    {`  ${formatSamples(column)}`}
                  </>
                ) : (
                  columnName
                )}
              </Typography>
            </MenuRow>
          );
        })}
        {(isExpanded || hasSymptoms) && (
          <SymptomColumnsRow
            columns={columns}
            mapping={mapping}
            onChange={(symptoms) => onChange({ ...mapping, symptoms })}
          />
        )}
      </RowGroup>
      {!isExpanded && (
        <ActionButton
          label={importText.mapping.showAll}
          variant="plain"
          size="compact"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {editedRole && (
        <ColumnSheet
          title={columnRoleNames[editedRole]}
          columns={columns}
          selectedIndex={mapping[editedRole]}
          onSelect={(index) => {
            onChange({ ...mapping, [editedRole]: index });
            setEditedRole(null);
          }}
          onClose={() => setEditedRole(null)}
        />
      )}
    </>
  );
}
