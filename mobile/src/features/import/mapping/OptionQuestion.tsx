import {
  parseDate,
  resolveDate,
  type DateOrder,
  type ImportOptionName,
  type ImportOptions,
} from '@cairnwell/core/csvImport';
import { MAX_NAME_LENGTH } from '@cairnwell/core/entities';
import { UK_MEDICINES } from '@cairnwell/core/medication';
import { formatDayAndMonth } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { useToday } from '@/data';
import { TextField, Typography } from '@/design';
import { importText } from '@/i18n/import';
import { QuestionCard } from './QuestionCard';

const YEAR_CHOICE_COUNT = 8;
/** A wrongly chosen person column can hold thousands of distinct values. */
const MAX_PERSON_COUNT = 40;

interface OptionQuestionProps {
  name: Exclude<ImportOptionName, 'statuses'>;
  /** The first cell that depends on the answer. */
  example: string;
  people: readonly string[];
  options: ImportOptions;
  isInvalid: boolean;
  onChange: (answer: ImportOptions) => void;
}

function createChoices(values: readonly string[]): { value: string; label: string }[] {
  return values.map((value) => ({ value, label: value }));
}

function createDateChoice(example: string, value: DateOrder): { value: DateOrder; label: string } {
  const parts = parseDate(example);
  const date = parts && resolveDate(parts, value);
  return {
    value,
    label: date ? formatDayAndMonth(date, date) : importText.questions.dateOrders[value],
  };
}

/** Asks one thing that the file does not state. No answer is preselected. */
export function OptionQuestion({
  name,
  example,
  people,
  options,
  isInvalid,
  onChange,
}: OptionQuestionProps): ReactElement {
  const text = importText.questions;
  const currentYear = Number(useToday().slice(0, 4));
  switch (name) {
    case 'dateOrder':
      return (
        <QuestionCard
          label={text.formatDateOrder(example)}
          options={[createDateChoice(example, 'dayFirst'), createDateChoice(example, 'monthFirst')]}
          value={options.dateOrder}
          isInvalid={isInvalid}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      );
    case 'weightUnit':
      return (
        <QuestionCard
          label={text.formatWeightUnit(example)}
          options={text.weightUnits}
          value={options.weightUnit}
          isInvalid={isInvalid}
          onChange={(weightUnit) => onChange({ weightUnit })}
        >
          <Typography variant="caption">{text.weightUnitHint}</Typography>
        </QuestionCard>
      );
    case 'waistUnit':
      return (
        <QuestionCard
          label={text.formatWaistUnit(example)}
          options={text.waistUnits}
          value={options.waistUnit}
          isInvalid={isInvalid}
          onChange={(waistUnit) => onChange({ waistUnit })}
        />
      );
    case 'drugName':
      return (
        <QuestionCard
          label={text.drugName}
          options={createChoices(UK_MEDICINES.map(({ brand }) => brand))}
          value={options.drugName}
          isInvalid={isInvalid}
          onChange={(drugName) => onChange({ drugName })}
        >
          <TextField
            label={text.drugNameField}
            value={options.drugName ?? ''}
            maxLength={MAX_NAME_LENGTH}
            autoCorrect={false}
            onChangeText={(drugName) => onChange({ drugName })}
          />
        </QuestionCard>
      );
    case 'person':
      return (
        <QuestionCard
          label={text.person}
          options={createChoices(people.slice(0, MAX_PERSON_COUNT))}
          value={options.person}
          isInvalid={isInvalid}
          onChange={(person) => onChange({ person })}
        />
      );
    case 'firstYear':
      return (
        <QuestionCard
          label={text.formatFirstYear(example)}
          options={createChoices(
            Array.from({ length: YEAR_CHOICE_COUNT }, (_, index) => String(currentYear - index)),
          )}
          value={options.firstYear}
          isInvalid={isInvalid}
          onChange={(firstYear) => onChange({ firstYear })}
        />
      );
  }
}
