import type { DoseValue } from '../types';

export type DoseStatus = DoseValue['status'];

const SKIPPED_PATTERN =
  /\b(skip(ped)?|miss(ed)?|dismissed|forgot(ten)?|omitted|refused|declined|rejected|(with)?held|paused|cancell?ed|untaken|(not|never|didn.?t) ?(taken?|done|given|inject(ed)?|administered|completed?))\b/i;
const TAKEN_PATTERN =
  /^(taken?|took|done|given|injected|administered|completed?|confirmed|logged|late|early|on time)\b/i;
/** Narrower than `SKIPPED_PATTERN`, so that "skipped breakfast" in a note skips no dose. */
const SKIPPED_NOTE_PATTERN =
  /(^|[,.;:(–-] ?)((dose|jab|shot|injection) )?(skipped|missed|paused|(with)?held|omitted|forgot( to (take|inject|jab))?|not taken|did(n.?t| not) (take|inject|jab)|no (dose|jab|shot|injection)(?!-))( (it|(this |the |my )?(dose|jab|shot|injection|tablet|week|one)))?( today| this week)? ?($|[,.;:!()–-]|\b(due to|because|as|for|while|on)\b)/i;
/** Suggests that the dose was not taken, without saying so. */
const DOUBTFUL_NOTE_PATTERN =
  /\b(skip(ped|ping)?|missed|forgot|paus(ed|ing)|stopp(ed|ing)|no|out of)( (my|the|a|this|taking))? (pens?|jabs?|dose|shots?|injections?|injecting|meds|medication|stock)\b(?![ -](site|pain|reaction|side|change|increase|issue|problem))|\bpen (failed|jammed|broke|leaked|misfired)|^(week off|off week|(on a )?break|stopped|skip)\b(?! [a-z])/i;
/** Also matches the technique in "held for 10 seconds". */
const RESUMPTION_PATTERN =
  /\b(did it|done|had it|injected|jabbed|restart\w*|eventually|before this|last week|back on|sec(ond)?s|count|days|on (mon|tues|wednes|thurs|fri|satur|sun)day)\b/i;

export function parseStatusWord(cell: string): DoseStatus | undefined {
  const text = cell.replace(/[_-]/g, ' ');
  const isSkipped = SKIPPED_PATTERN.test(text);
  if (!TAKEN_PATTERN.test(text)) return isSkipped ? 'skipped' : undefined;
  // "Taken, missed the alarm" is taken, whereas "late, missed" may be either.
  return isSkipped && /^(late|logged|confirmed)/i.test(text) ? undefined : 'taken';
}

export function parseBoolean(cell: string): boolean | undefined {
  if (/^((yes|yep|true|ok)\b|(y|1|1\.0)$|[✓✔✅☑])/i.test(cell)) return true;
  return /^((no|nope|false)\b|(n|0|0\.0)$|[✗✘❌✖☐])/i.test(cell) ? false : undefined;
}

/** Returns null when the note casts doubt on the dose without saying that it was skipped. */
export function parseStatusNote(cell: string): DoseStatus | null {
  if (/\b(took|late)\b/i.test(cell)) return 'taken';
  // "Forgot, so did it at night" and "paused for a month before this" describe a taken dose.
  if (SKIPPED_NOTE_PATTERN.test(cell)) return RESUMPTION_PATTERN.test(cell) ? null : 'skipped';
  return DOUBTFUL_NOTE_PATTERN.test(cell) ? null : 'taken';
}
