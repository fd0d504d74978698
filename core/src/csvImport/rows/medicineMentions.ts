import { listKnownMedicines } from '../cells/dose';
import type { CsvTable } from '../types';
import { memoizeByText } from './context';

/** Matches the text before the name in "Switched to Wegovy", but not in "may switch to Wegovy". */
const CHANGE_PATTERN =
  /\b((switched|changed|moved|swapped)( back| over)? (on ?)?to|started( on)?|(now|back) on) $/i;

interface MedicineMentions {
  /** Every known medicine that a cell names. */
  mentionedNames: string[];
  /** The medicine of the nearest subheading or note of a change, on or above each line. */
  changedNameByLineNumber: Map<number, string>;
}

/** Finds the medicines in the notes and subheadings of a table that has no medicine column. */
export function findMedicineMentions({ lines, mapping }: CsvTable): MedicineMentions {
  // Notes seldom repeat, but their words do.
  const listNames = memoizeByText(listKnownMedicines);
  const mentionedNames = new Set<string>();
  const changedNameByLineNumber = new Map<number, string>();
  let changedName: string | undefined;
  for (const { lineNumber, cells } of mapping.drugName === undefined ? lines : []) {
    for (const cell of cells) {
      for (const name of cell.match(/[a-z]{6,}/gi)?.flatMap(listNames) ?? []) {
        mentionedNames.add(name);
        if (cell === name || CHANGE_PATTERN.test(cell.slice(0, cell.indexOf(name))))
          changedName = name;
      }
    }
    if (changedName) changedNameByLineNumber.set(lineNumber, changedName);
  }
  return { mentionedNames: [...mentionedNames], changedNameByLineNumber };
}
