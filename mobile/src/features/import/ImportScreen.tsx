import { readRows } from '@cairnwell/core/csvImport';
import { useMemo, useState, type ReactElement } from 'react';
import { useDateOfBirth } from '@/data';
import { useDiscardGuard } from '@/features/common';
import { excludeDrugNames, type ImportDraft } from './importDraft';
import { MappingStep } from './mapping/MappingStep';
import { PickFileStep } from './PickFileStep';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './review/ReviewStep';
import { NO_DECISIONS } from './review/reviewDecisions';
import { useStoredEntries } from './review/useStoredEntries';

interface DraftStepsProps {
  draft: ImportDraft;
  onChange: (draft: ImportDraft | null) => void;
  onImported: (rowCount: number) => void;
}

function DraftSteps({ draft, onChange, onImported }: DraftStepsProps): ReactElement {
  const { document, options, pickedAt, excludedDrugNames, fileName } = draft;
  const [isReviewing, setIsReviewing] = useState(false);
  // Held here, so that a change to the columns or answers keeps them.
  const [decisions, setDecisions] = useState(NO_DECISIONS);
  const dateOfBirth = useDateOfBirth();
  const result = useMemo(
    () => readRows(document, { ...options, dateOfBirth }, pickedAt),
    [document, options, dateOfBirth, pickedAt],
  );
  const filteredResult = useMemo(
    () => ({ ...result, rows: excludeDrugNames(result.rows, excludedDrugNames) }),
    [result, excludedDrugNames],
  );
  useDiscardGuard(true);

  return isReviewing ? (
    <ReviewStep
      fileName={fileName}
      document={document}
      result={filteredResult}
      defaultDrugName={draft.options.drugName ?? ''}
      decisions={decisions}
      onChangeDecisions={setDecisions}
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
  useStoredEntries();

  if (importedRowCount !== null) return <ResultStep rowCount={importedRowCount} />;
  if (!draft) return <PickFileStep onPicked={setDraft} />;
  return <DraftSteps draft={draft} onChange={setDraft} onImported={setImportedRowCount} />;
}
