import { deriveRecordId, type WeeklyNote } from '@cairnwell/core/entities';
import { createMergedNoteSchema } from '@cairnwell/core/forms';
import { isDateInRange } from '@cairnwell/core/progress';
import { addDays } from '@cairnwell/core/time';
import type { ReviewWeek } from '@cairnwell/core/weeklyReview';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { editRecord, useRecords } from '@/data';
import { FormTextField, MenuRow, RowGroup, Typography } from '@/design';
import { FormSheet, useSaveChanges } from '@/features/common';
import { joinLabelParts } from '@/i18n/common';
import { weeklyReviewText } from '@/i18n/weeklyReview';

const text = weeklyReviewText.win;

type Note = Omit<WeeklyNote, 'updatedAt'>;

function WinSheet({
  note: { id, ...fields },
  onClose,
}: {
  note: Note;
  onClose: () => void;
}): ReactElement {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ win: createMergedNoteSchema(fields.text) })),
    defaultValues: { win: fields.text ?? '' },
  });
  const saveChanges = useSaveChanges({ onSaved: onClose });
  const submitForm = handleSubmit(({ win }) =>
    win === fields.text
      ? onClose()
      : saveChanges([editRecord('weeklyNote', id, fields, { text: win })], {
          message: win === null ? text.removed : text.saved,
        }),
  );
  return (
    <FormSheet
      title={text.title}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="win"
        label={text.label}
        placeholder={text.placeholder}
        autoFocus
        multiline
      />
    </FormSheet>
  );
}

export function WinCard({ week }: { week: ReviewWeek }): ReactElement {
  const [editedNote, setEditedNote] = useState<Note>();
  const storedNotes = useRecords('weeklyNote').records.filter(({ date }) =>
    isDateInRange(date, week),
  );
  // The middle of a week stays in it when a corrected dose moves its ends.
  const date = addDays(week.startDate, 3);
  const notes: Note[] =
    storedNotes.length > 0
      ? storedNotes
      : [{ id: deriveRecordId('weeklyNote', date), date, text: null }];
  return (
    <>
      <RowGroup>
        {notes.map((note) => (
          <MenuRow
            key={note.id}
            title={text.title}
            titleVariant="label"
            accessibilityLabel={joinLabelParts(text.title, note.text ?? text.prompt)}
            onPress={() => setEditedNote({ id: note.id, date: note.date, text: note.text })}
          >
            <Typography color={note.text ? 'text' : 'textSecondary'}>
              {note.text ?? text.prompt}
            </Typography>
          </MenuRow>
        ))}
      </RowGroup>
      {editedNote && <WinSheet note={editedNote} onClose={() => setEditedNote(undefined)} />}
    </>
  );
}
