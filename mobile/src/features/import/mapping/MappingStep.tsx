import { findMissingRole, type ColumnMapping, type ReadResult } from '@cairnwell/core/csvImport';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useMemo, useState, type ReactElement } from 'react';
import { ActionButton, CardHeader, NoticeBanner, ScreenLayout, Typography } from '@/design';
import { importText } from '@/i18n/import';
import { DisabledTrackersNotice } from '../DisabledTrackersNotice';
import { listDrugNames, listUnansweredOptions, type ImportDraft } from '../importDraft';
import { listRowTrackers } from '../importTrackers';
import { StepCounter } from '../StepCounter';
import { ColumnRoleList } from './ColumnRoleList';
import { formatUnmappedColumns } from './formatColumn';
import { MedicineFilter } from './MedicineFilter';
import { OptionQuestion } from './OptionQuestion';
import { StatusQuestion } from './StatusQuestion';

interface MappingStepProps {
  draft: ImportDraft;
  result: ReadResult;
  onChange: (draft: ImportDraft) => void;
  onBack: () => void;
  onContinue: () => void;
}

export function MappingStep({
  draft,
  result,
  onChange,
  onBack,
  onContinue,
}: MappingStepProps): ReactElement {
  const text = importText.mapping;
  const { lines, tables } = draft.document;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const unansweredOptions = listUnansweredOptions(result, draft.options);
  // One part of several may be left unmapped on purpose.
  const missingRoles = tables.map(({ mapping }) => findMissingRole(mapping));
  const missingRole = missingRoles.includes(null) ? null : missingRoles[0];
  const unmappedText = useMemo(() => formatUnmappedColumns(tables), [tables]);
  // The decoder writes U+FFFD for each byte that is not UTF-8.
  const hasUndecodedText = useMemo(
    () => lines.some(({ cells }) => cells.some((cell) => cell.includes('\uFFFD'))),
    [lines],
  );
  const errorMessage =
    (missingRole && text.missingRole[missingRole]) ||
    (unansweredOptions.length > 0 && text.unanswered) ||
    (result.hasTooManyEntries && text.tooManyEntries);

  function changeMapping(tableIndex: number, mapping: ColumnMapping): void {
    const nextTables = tables.map((table, index) =>
      index === tableIndex ? { ...table, mapping } : table,
    );
    onChange({ ...draft, document: { ...draft.document, tables: nextTables } });
  }

  return (
    <ScreenLayout
      title={text.title}
      onBack={onBack}
      headerTrailing={<StepCounter stepNumber={2} />}
      footer={
        <>
          {isSubmitted && errorMessage ? (
            <NoticeBanner tone="error" message={errorMessage} />
          ) : null}
          <ActionButton
            label={text.continue}
            onPress={errorMessage ? () => setIsSubmitted(true) : onContinue}
          />
        </>
      }
    >
      <CardHeader icon={FileSpreadsheet} title={draft.fileName} />
      {hasUndecodedText && <NoticeBanner message={text.undecoded} />}
      {[...result.questions].map(
        ([name, example]) =>
          name !== 'statuses' && (
            <OptionQuestion
              key={name}
              name={name}
              example={example}
              people={result.people}
              options={draft.options}
              isInvalid={isSubmitted && unansweredOptions.includes(name)}
              onChange={(answer) =>
                onChange({ ...draft, options: { ...draft.options, ...answer } })
              }
            />
          ),
      )}
      <StatusQuestion
        tables={tables}
        statuses={result.statuses}
        isSubmitted={isSubmitted}
        onChange={(cell, meaning) => {
          const statuses = new Map(draft.options.statuses).set(cell, meaning);
          onChange({ ...draft, options: { ...draft.options, statuses } });
        }}
      />
      <MedicineFilter
        drugNames={listDrugNames(result.rows)}
        excludedDrugNames={draft.excludedDrugNames}
        onChange={(excludedDrugNames) => onChange({ ...draft, excludedDrugNames })}
      />
      <DisabledTrackersNotice rows={result.rows} />
      {tables.map((table, index) => (
        <ColumnRoleList
          key={index}
          title={tables.length > 1 ? text.formatTableTitle(index + 1) : text.columns}
          table={table}
          rowTrackers={listRowTrackers([...result.rows, ...result.errors])}
          onChange={(mapping) => changeMapping(index, mapping)}
        />
      ))}
      {unmappedText ? <Typography variant="caption">{unmappedText}</Typography> : null}
    </ScreenLayout>
  );
}
