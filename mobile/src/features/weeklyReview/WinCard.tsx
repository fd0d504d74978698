import { deriveRecordId, type WeeklyNote } from '@cairnwell/core/entities';
import { isDateInRange } from '@cairnwell/core/progress';
import { addDays } from '@cairnwell/core/time';
import type { ReviewWeek } from '@cairnwell/core/weeklyReview';
import { useState, type ReactElement } from 'react';
import { editRecord, useRecords } from '@/data';
import { MenuRow, RowGroup, TextField, Typography } from '@/design';
import { FormSheet, useSaveChanges } from '@/features/common';
import { joinLabelParts } from '@/i18n/common';
import { weeklyReviewText } from '@/i18n/weeklyReview';

const text = weeklyReviewText.win;
/** Leaves room in the stored text for the wins of several devices, which a merge joins. */
const MAX_WIN_LENGTH = 400;

type Note = Omit<WeeklyNote, 'updatedAt'>;

function WinSheet({
  note: { id, ...fields },
  onClose,
}: {
  note: Note;
  onClose: () => void;
}): ReactElement {
  const [value, setValue] = useState(fields.text ?? '');
  const saveChanges = useSaveChanges({ onSaved: onClose });
  const saveWin = (): Promise<boolean> =>
    saveChanges([editRecord('weeklyNote', id, fields, { text: value.trim() || null })], {
      message: text.saved,
    });
  return (
    <FormSheet
      title={text.title}
      hasUnsavedInput={value !== (fields.text ?? '')}
      onSubmit={saveWin}
      onClose={onClose}
    >
      <TextField
        label={text.label}
        value={value}
        onChangeText={setValue}
        maxLength={Math.max(MAX_WIN_LENGTH, fields.text?.length ?? 0)}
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
