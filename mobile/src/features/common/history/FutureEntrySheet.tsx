import type { EntityName, EntityRecord } from '@cairnwell/core/entities';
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
import { buildMoveChanges } from './buildMoveChanges';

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
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createEntryTimeFormSchema(Date.now)),
    defaultValues: { entryTime: null },
  });
  const saveTime = handleSubmit(async ({ entryTime }) => {
    const changes = await buildMoveChanges(store, entity, record, entryTime);
    if (changes) await saveChanges(changes, { message: text.saved });
    else setError('entryTime', { message: text.alreadyLogged });
  });
  return (
    <BottomSheet
      title={text.flag}
      onClose={onClose}
      footer={<ActionButton label={text.save} onPress={saveTime} />}
    >
      <Typography variant="label">{description}</Typography>
      <Typography color="textSecondary">{text.explanation}</Typography>
      <FormEntryTimeField
        control={control}
        name="entryTime"
        today={today}
        isDateOnly={entity === 'wellbeingCheckin'}
      />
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
