import type { DoseValue } from '../types';

export type DoseStatus = DoseValue['status'];

const SKIPPED_PATTERN =
  /\b(skip(ped)?|miss(ed)?|dismissed|forgot(ten)?|omitted|refused|declined|rejected|(with)?held|paused|cancell?ed|untaken|(not|never|didn.?t) ?(taken?|done|given|inject(ed)?|administered|completed?))\b/i;
const TAKEN_PATTERN =
  /^(taken?|took|done|given|injected|administered|completed?|confirmed|logged|late|early|on time)\b/i;
/** Narrower than `SKIPPED_PATTERN`, so that "skipped breakfast" in a note skips no dose. */
const SKIPPED_NOTE_PATTERN =
  /(^|[,.;:(–-] ?)((dose|jab|shot|injection) )?(skipped|missed|forgot( to (take|inject))?|not taken|did(n.?t| not) (take|inject))( (it|(this |the |my )?(dose|jab|shot|injection|tablet|week|one)))?( today| this week)? ?($|[,.;:!()–-])/i;

export function parseStatusWord(cell: string): DoseStatus | undefined {
  const text = cell.replace(/[_-]/g, ' ');
  if (TAKEN_PATTERN.test(text)) return 'taken';
  return SKIPPED_PATTERN.test(text) ? 'skipped' : undefined;
}

export function parseBoolean(cell: string): boolean | undefined {
  if (/^((yes|yep|true|ok)\b|(y|1|1\.0)$|[✓✔✅☑])/i.test(cell)) return true;
  return /^((no|nope|false)\b|(n|0|0\.0)$|[✗✘❌✖☐])/i.test(cell) ? false : undefined;
}

export function isSkippedDoseNote(cell: string): boolean {
  return SKIPPED_NOTE_PATTERN.test(cell) && !/\b(took|late)\b/i.test(cell);
}
