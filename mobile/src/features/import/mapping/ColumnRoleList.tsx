import {
  COLUMN_ROLES,
  listColumns,
  type ColumnMapping,
  type ColumnRole,
  type CsvTable,
} from '@cairnwell/core/csvImport';
import type { Tracker } from '@cairnwell/core/entities';
import { useMemo, useState, type ReactElement } from 'react';
import { useProfile } from '@/data';
import { ActionButton, MenuRow, RowGroup, Typography } from '@/design';
import { joinLabelParts } from '@/i18n/common';
import { columnRoleNames, importText } from '@/i18n/import';
import { ROLE_TRACKERS } from '../importTrackers';
import { ColumnSheet } from './ColumnSheet';
import { formatColumnName, formatSamples } from './formatColumn';
import { SymptomColumnsRow } from './SymptomColumnsRow';

interface ColumnRoleListProps {
  title: string;
  table: CsvTable;
  /** The trackers that the file has entries for. */
  rowTrackers: readonly Tracker[];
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
  rowTrackers,
  onChange,
}: ColumnRoleListProps): ReactElement {
  const { mapping } = table;
  const { enabledFeatures } = useProfile();
  const [isExpanded, setIsExpanded] = useState(false);
  const [initialMapping] = useState(mapping);
  const [editedRole, setEditedRole] = useState<ColumnRole | null>(null);
  const columns = useMemo(() => listColumns(table), [table]);
  const hasSymptoms = Boolean(initialMapping.symptoms?.length);
  const hasData = (role: ColumnRole): boolean =>
    columns.some(
      ({ index, samples }) =>
        samples.length > 0 && [initialMapping[role], mapping[role]].includes(index),
    );
  // A tracker that is off shows only if the file has data for it, which must stay correctable.
  const trackers = [
    ...enabledFeatures,
    ...rowTrackers,
    ...COLUMN_ROLES.filter(hasData).map((role) => ROLE_TRACKERS[role]),
  ];
  const roles = COLUMN_ROLES.filter((role) => {
    const tracker = ROLE_TRACKERS[role];
    if (tracker && !trackers.includes(tracker)) return false;
    return isExpanded || mapping[role] !== undefined || listMainRoles(mapping).includes(role);
  });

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
        {(hasSymptoms || (isExpanded && trackers.includes('wellbeing'))) && (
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
