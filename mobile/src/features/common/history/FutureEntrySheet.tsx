import { canMoveEntry, type EntityName, type EntityRecord } from '@cairnwell/core/entities';
import { createEntryTimeFormSchema } from '@cairnwell/core/forms';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { deleteRecord, useActiveSession, useToday } from '@/data';
import { ActionButton, BottomSheet, FormEntryTimeField, Typography } from '@/design';
import { commonText } from '@/i18n/common';
import { historyText } from '@/i18n/history';
import { useSaveChanges } from '../records/useSaveChanges';
import { buildMoveChange } from './buildMoveChange';

const text = historyText.future;

interface FutureEntrySheetProps {
  entity: EntityName;
  record: EntityRecord;
  description: string;
  onClose: () => void;
}

export function FutureEntrySheet({
  entity,
  record,
  description,
  onClose,
}: FutureEntrySheetProps): ReactElement {
  const { store } = useActiveSession();
  const today = useToday();
  const saveChanges = useSaveChanges({ onSaved: onClose });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createEntryTimeFormSchema(Date.now)),
    defaultValues: { entryTime: null },
  });
  const isMovable = canMoveEntry(record);
  const saveTime = handleSubmit(async ({ entryTime }) =>
    saveChanges([await buildMoveChange(store, entity, record, entryTime)], {
      message: text.saved,
    }),
  );
  return (
    <BottomSheet
      title={text.flag}
      onClose={onClose}
      footer={isMovable && <ActionButton label={text.save} onPress={saveTime} />}
    >
      <Typography variant="label">{description}</Typography>
      <Typography color="textSecondary">{text.explanation}</Typography>
      {isMovable ? (
        <FormEntryTimeField control={control} name="entryTime" today={today} />
      ) : (
        <Typography>{text.removeHint}</Typography>
      )}
      <ActionButton
        label={commonText.remove}
        icon={Trash}
        variant="destructive"
        size="compact"
        onPress={() => saveChanges([deleteRecord(entity, record.id)], { message: text.removed })}
      />
    </BottomSheet>
  );
}
