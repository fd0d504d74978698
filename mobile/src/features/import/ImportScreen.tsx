import { excludeDrugNames, readRows } from '@cairnwell/core/csvImport';
import { useMemo, useState, type ReactElement } from 'react';
import { useRecords } from '@/data';
import { useDiscardGuard } from '@/features/common';
import type { ImportDraft } from './importDraft';
import { MappingStep } from './mapping/MappingStep';
import { PickFileStep } from './PickFileStep';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './review/ReviewStep';
import type { RowSelections } from './review/useReviewItems';

interface DraftStepsProps {
  draft: ImportDraft;
  onChange: (draft: ImportDraft | null) => void;
  onImported: (rowCount: number) => void;
}

function DraftSteps({ draft, onChange, onImported }: DraftStepsProps): ReactElement {
  const { document, options, pickedAt, excludedDrugNames, fileName } = draft;
  const [isReviewing, setIsReviewing] = useState(false);
  // Held here, so that a look back at the columns keeps the switches.
  const [selections, setSelections] = useState<RowSelections>(new Map());
  const result = useMemo(
    () => readRows(document, options, pickedAt),
    [document, options, pickedAt],
  );
  const rows = useMemo(
    () => excludeDrugNames(result.rows, excludedDrugNames),
    [result, excludedDrugNames],
  );
  useDiscardGuard(true);

  return isReviewing ? (
    <ReviewStep
      fileName={fileName}
      result={{ ...result, rows }}
      selections={selections}
      onChangeSelections={setSelections}
      onBack={() => setIsReviewing(false)}
      onImported={onImported}
    />
  ) : (
    <MappingStep
      draft={draft}
      result={result}
      onChange={onChange}
      onBack={() => onChange(null)}
      onContinue={() => setIsReviewing(true)}
    />
  );
}

export function ImportScreen(): ReactElement {
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [importedRowCount, setImportedRowCount] = useState<number | null>(null);
  // Loads the history for matching while the user is still choosing a file.
  useRecords('doseEntry');
  useRecords('weightReading');

  if (importedRowCount !== null) return <ResultStep rowCount={importedRowCount} />;
  if (!draft) return <PickFileStep onPicked={setDraft} />;
  return <DraftSteps draft={draft} onChange={setDraft} onImported={setImportedRowCount} />;
}
