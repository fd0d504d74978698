import type { CsvTable, ReadResult, StatusMeaning } from '@cairnwell/core/csvImport';
import type { ReactElement } from 'react';
import { CardHeader, FieldFrame, OptionGroup, SurfaceCard, Typography } from '@/design';
import { importText } from '@/i18n/import';
import { MAX_STATUS_COUNT } from '../importDraft';
import { listStatusColumnNames } from './formatColumn';

interface StatusQuestionProps {
  tables: readonly CsvTable[];
  statuses: ReadResult['statuses'];
  isSubmitted: boolean;
  onChange: (cell: string, meaning: StatusMeaning) => void;
}

/** Maps each distinct cell of the status column. Only an unambiguous word is preselected. */
export function StatusQuestion({
  tables,
  statuses,
  isSubmitted,
  onChange,
}: StatusQuestionProps): ReactElement | null {
  const text = importText.questions;
  if (statuses.size === 0) return null;
  return (
    <SurfaceCard>
      <CardHeader title={text.statuses} />
      <Typography variant="caption">
        {text.formatStatusesHint(listStatusColumnNames(tables))}
      </Typography>
      {[...statuses].slice(0, MAX_STATUS_COUNT).map(([cell, meaning]) => (
        <FieldFrame
          key={cell}
          label={text.formatStatusCell(cell)}
          error={isSubmitted && !meaning ? text.needsAnswer : undefined}
        >
          <OptionGroup
            label={text.formatStatusCell(cell)}
            appearance="segments"
            options={text.statusMeanings}
            value={meaning}
            onChange={(nextMeaning) => onChange(cell, nextMeaning)}
          />
        </FieldFrame>
      ))}
    </SurfaceCard>
  );
}
