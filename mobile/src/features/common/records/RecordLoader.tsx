import type { EntityName, EntityRecord, Tracker } from '@cairnwell/core/entities';
import { useState, type ReactElement } from 'react';
import { useRecord } from '@/data';
import { LoadingIndicator, ScreenLayout, StatusMessage, trackerIcons } from '@/design';

interface RecordLoaderProps<Name extends EntityName> {
  entity: Name;
  /** Must not change while mounted: use it as the `key`. */
  id: string | undefined;
  tracker: Tracker;
  /** The screen's title while there is no record. */
  title: string;
  notFoundText: { title: string; message: string };
  /** Passes later versions too. By default `renderRecord` always receives the first one. */
  followsUpdates?: boolean;
  renderRecord: (record: EntityRecord<Name>) => ReactElement;
}

/**
 * The loading and not-found states of a screen for one record. The record is retained after its
 * deletion, so that the screen does not change while it closes.
 */
export function RecordLoader<Name extends EntityName>({
  entity,
  id,
  tracker,
  title,
  notFoundText,
  followsUpdates = false,
  renderRecord,
}: RecordLoaderProps<Name>): ReactElement {
  const { record, isLoading } = useRecord(entity, id);
  const [retainedRecord, setRetainedRecord] = useState(record);
  if (record && record !== retainedRecord && (followsUpdates || !retainedRecord))
    setRetainedRecord(record);

  if (retainedRecord) return renderRecord(retainedRecord);
  return (
    <ScreenLayout title={title}>
      {isLoading ? (
        <LoadingIndicator />
      ) : (
        <StatusMessage icon={trackerIcons[tracker]} color={tracker} {...notFoundText} />
      )}
    </ScreenLayout>
  );
}
