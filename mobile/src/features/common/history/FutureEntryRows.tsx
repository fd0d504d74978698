import type { EntityName, EntityRecord } from '@cairnwell/core/entities';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFutureRecords, useProfile, useToday } from '@/data';
import { MenuRow, RowGroup, spaces, Tag } from '@/design';
import { joinLabelParts } from '@/i18n/common';
import { historyText } from '@/i18n/history';
import { describeRecord } from './describeRecord';
import { FutureEntrySheet } from './FutureEntrySheet';

/** The rows are not virtualised. Each correction reveals the next entry. */
const MAX_ROW_COUNT = 5;
const text = historyText.future;

/** Flags the entries of `entity` that the read hooks omit. Every tracker's list starts with it. */
export function FutureEntryRows({ entity }: { entity: EntityName }): ReactElement {
  const records = useFutureRecords(entity);
  const profile = useProfile();
  const today = useToday();
  const [editedRecord, setEditedRecord] = useState<EntityRecord>();
  const getTitle = (record: EntityRecord): string => describeRecord(entity, record, profile, today);
  return (
    <>
      <RowGroup title={text.formatTitle(records.length)}>
        {records.slice(0, MAX_ROW_COUNT).map((record) => (
          <MenuRow
            key={record.id}
            title={getTitle(record)}
            accessibilityLabel={joinLabelParts(getTitle(record), text.flag)}
            onPress={() => setEditedRecord(record)}
          >
            <View style={styles.flag}>
              <Tag label={text.flag} tone="accent" />
            </View>
          </MenuRow>
        ))}
      </RowGroup>
      {editedRecord && (
        <FutureEntrySheet
          entity={entity}
          record={records.find(({ id }) => id === editedRecord.id) ?? editedRecord}
          description={getTitle(editedRecord)}
          onClose={() => setEditedRecord(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ flag: { marginTop: spaces.xs } });
