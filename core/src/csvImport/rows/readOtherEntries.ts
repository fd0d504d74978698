import { MEASUREMENT_RANGES, SYMPTOM_SEVERITIES, SYMPTOMS, type Symptom } from '../../entities';
import { parseTypedNumber, roundTo } from '../../numbers';
import { convertInchesToCm } from '../../units';
import { convertWeightCell, findWeightUnit } from '../cells/weight';
import { parseBoolean } from '../cells/words';
import type { CsvLine, CsvTable } from '../types';
import type { ClassifiedLine } from './classifyLines';
import { getCell, getHeader, isZero, type RequestOption, type ValueResult } from './context';

/** Matched against the lower-case letters of a header. Any other name is a custom symptom. */
const SYMPTOM_SYNONYMS: Partial<Record<Symptom, RegExp>> = {
  fatigue: /^tired(ness)?$/,
  diarrhoea: /^diarrhea$/,
  heartburn: /^(acid)?reflux$/,
  burping: /^(sul(ph|f)ur)?(burps?|belching)$/,
  stomachPain: /^(stomach|tummy|abdominal)(pain|ache)$/,
  poorSleep: /^insomnia$/,
};
const AMOUNT_PATTERN = /^([\d.,]+) ?(%|kg|lbs?|cm|in|inch(?:es)?|["”])?$/i;

/** Reads body fat or a waist. A fat mass becomes a percentage of `weight`, the line's own. */
export function readMeasurement(
  table: CsvTable,
  line: ClassifiedLine,
  type: 'bodyFat' | 'waist',
  weight: ValueResult,
  requestOption: RequestOption,
): ValueResult {
  const role = line.type === type && !getCell(table, line, type) ? 'value' : type;
  const cell = getCell(table, line, role);
  if (!cell || isZero(cell)) return null;
  const [, numberText = '', suffix] = AMOUNT_PATTERN.exec(cell) ?? [];
  const unitText =
    suffix ?? (role === type ? getHeader(table, role) : getCell(table, line, 'unit'));
  let value = parseTypedNumber(numberText) ?? 0;
  const massUnit = findWeightUnit(unitText);
  if (type === 'waist' && value && !/cm|centim/i.test(unitText)) {
    const unit = /inch|(\b|_)ins?\b|["”]/i.test(unitText) ? 'in' : requestOption('waistUnit', cell);
    if (!unit) return null;
    if (unit === 'in') value = convertInchesToCm(value);
  } else if (massUnit) {
    if (!weight || !('value' in weight)) return null;
    value = roundTo((100 * (convertWeightCell({ numberText }, massUnit) ?? 0)) / weight.value, 1);
  }
  const { min, max } = MEASUREMENT_RANGES[type];
  return value >= min && value <= max ? { type, value } : { field: type, code: 'invalid_value' };
}

/** A rating is kept as the note and gives no severity, since each app has its own scale. */
export function readSymptom(table: CsvTable, line: CsvLine, index: number): ValueResult {
  const [header, cell] = [table.headers[index] ?? '', line.cells[index]];
  const name = header.replace(/ ?\(.*|\?$/, '');
  const isAbsent = /^(absent|not at all|not present|0 ?\/ ?\d+)$/i.test(cell ?? '');
  if (!name || !cell || isAbsent || parseBoolean(cell) === false) return null;
  const letters = name.toLowerCase().replace(/[^a-z]/g, '');
  const isNamed = (id: Symptom): unknown =>
    [letters, letters.replace(/s$/, '')].includes(id.toLowerCase()) ||
    SYMPTOM_SYNONYMS[id]?.test(letters);
  const symptom = SYMPTOMS.find(isNamed) ?? 'other';
  const severity = SYMPTOM_SEVERITIES.find((item) => item === cell.toLowerCase()) ?? null;
  const isMark = severity !== null || (!/\d/.test(cell) && parseBoolean(cell));
  const note = isMark ? null : `${header}: ${cell}`;
  const cellReason = /\b(no|not|none|nothing|fine|gone)\b|n\Wt\b/i.test(cell) ? 'note' : undefined;
  return { type: 'symptom', symptom, name, severity, note, cellReason };
}
