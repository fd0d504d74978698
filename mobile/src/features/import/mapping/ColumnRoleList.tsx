import {
  COLUMN_ROLES,
  findColumnAmbiguities,
  listColumns,
  type ColumnMapping,
  type ColumnRole,
  type CsvTable,
} from '@cairnwell/core/csvImport';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, MenuRow, NoticeBanner, RowGroup, spaces, Typography } from '@/design';
import { joinLabelParts } from '@/i18n/common';
import { columnRoleNames, importText } from '@/i18n/import';
import { ColumnSheet } from './ColumnSheet';
import { formatAmbiguity, formatColumnName, formatSamples } from './formatColumn';

interface ColumnRoleListProps {
  title: string;
  table: CsvTable;
  /** Every table of the document, including `table`. */
  tables: readonly CsvTable[];
  onChange: (mapping: ColumnMapping) => void;
}

/** The roles to show even when no column has them. */
function listMainRoles(mapping: ColumnMapping): ColumnRole[] {
  return mapping.value === undefined
    ? ['date', 'weight', 'dose', 'drugName']
    : ['date', 'type', 'value', 'unit', 'drugName'];
}

export function ColumnRoleList({
  title,
  table,
  tables,
  onChange,
}: ColumnRoleListProps): ReactElement {
  const { mapping } = table;
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedRole, setEditedRole] = useState<ColumnRole | null>(null);
  const columns = listColumns(table);
  const ambiguities = useMemo(() => findColumnAmbiguities(table, tables), [table, tables]);
  const roles = COLUMN_ROLES.filter(
    (role) => isExpanded || mapping[role] !== undefined || listMainRoles(mapping).includes(role),
  );

  return (
    <>
      <RowGroup title={title}>
        {roles.map((role) => {
          const column = columns.find(({ index }) => index === mapping[role]);
          const columnName = formatColumnName(column);
          const ambiguity = ambiguities.find((item) => item.role === role);
          const notice = ambiguity && formatAmbiguity(ambiguity);
          return (
            <MenuRow
              key={role}
              title={columnRoleNames[role]}
              accessibilityLabel={`${columnRoleNames[role]}: ${joinLabelParts(columnName, column && formatSamples(column), notice)}`}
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
              {notice ? (
                <View style={styles.notice}>
                  <NoticeBanner message={notice} />
                </View>
              ) : null}
            </MenuRow>
          );
        })}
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

const styles = StyleSheet.create({ notice: { marginTop: spaces.sm } });
