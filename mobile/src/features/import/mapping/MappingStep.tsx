import {
  findMissingRole,
  listDrugNames,
  listUnansweredOptions,
  type ColumnMapping,
  type ReadResult,
} from '@cairnwell/core/csvImport';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { ActionButton, CardHeader, NoticeBanner, ScreenLayout } from '@/design';
import { importText } from '@/i18n/import';
import type { ImportDraft } from '../importDraft';
import { StepCounter } from '../StepCounter';
import { ColumnRoleList } from './ColumnRoleList';
import { MedicineFilter } from './MedicineFilter';
import { OptionQuestion } from './OptionQuestion';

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
  const { tables } = draft.document;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const unansweredOptions = listUnansweredOptions(result, draft.options);
  // One part of several may be left unmapped on purpose.
  const missingRoles = tables.map(({ mapping }) => findMissingRole(mapping));
  const missingRole = missingRoles.includes(null) ? null : missingRoles[0];
  const isComplete = !missingRole && unansweredOptions.length === 0;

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
          {isSubmitted && !isComplete && (
            <NoticeBanner
              tone="error"
              message={missingRole ? text.missingRole[missingRole] : text.unanswered}
            />
          )}
          <ActionButton
            label={text.continue}
            onPress={isComplete ? onContinue : () => setIsSubmitted(true)}
          />
        </>
      }
    >
      <CardHeader icon={FileSpreadsheet} title={draft.fileName} />
      {[...result.questions].map(([name, example]) => (
        <OptionQuestion
          key={name}
          name={name}
          example={example}
          people={result.people}
          options={draft.options}
          isInvalid={isSubmitted && unansweredOptions.includes(name)}
          onChange={(answer) => onChange({ ...draft, options: { ...draft.options, ...answer } })}
        />
      ))}
      <MedicineFilter
        drugNames={listDrugNames(result.rows)}
        excludedDrugNames={draft.excludedDrugNames}
        onChange={(excludedDrugNames) => onChange({ ...draft, excludedDrugNames })}
      />
      {tables.map((table, index) => (
        <ColumnRoleList
          key={index}
          title={tables.length > 1 ? text.formatTableTitle(index + 1) : text.columns}
          table={table}
          tables={tables}
          onChange={(mapping) => changeMapping(index, mapping)}
        />
      ))}
    </ScreenLayout>
  );
}
