import { INJECTION_SITE_IDS, type DoseEntry, type InjectionSiteId } from '../../entities';

const SKIPPED_PATTERN =
  /^(skip(ped)?|miss(ed)?|dismissed|forgot(ten)?|omitted|refused|declined|rejected|(with)?held|paused|cancell?ed|(not|didn.?t)[ _-]?(taken?|done|given|inject(ed)?))( dose)?$/i;
const TAKEN_PATTERN =
  /^(taken?|took|done|given|injected|administered|completed?|confirmed|(taken[ _-])?(late|early|on[ _-]time))$/i;
/** Matches a word for a dose that was missed, partial or only planned. */
export const MISSED_DOSE_PATTERN =
  /[✗✘❌✖]|\b(miss|skip|forg[eo]t|paus|stop|omit|cancel|postpon|delay|fail|leak|jam|misfir|wast|order|fault|expir|froze|shortage|unavail|wait|hospital)|\b((with)?held|hold|off|break|ran out|empty|broken?|(left|lost) (\w+ )?(pen|it)|too (\w+ to|ill|sick|unwell|poorly)|out of|half|partial|double|extra|instead|due|planned|(not|n.?t|no|never) (tak\w+|inject\w*|had|jab|dose|shot))\b|n.t (take|inject|have|do)/i;
export const DAY_REFERENCE_PATTERN =
  /\b((mon|tues?|wed(nes|s)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?|yesterday|tomorrow|weekend|(next|last|following|previous) (day|morning|evening|night)|(days?|night) (later?|early|earlier|before|after))\b/i;
/** U+FFFD, a byte that was not UTF-8, may have been a fraction or the apostrophe of a negation. */
const NEGATION_OR_NUMBER_PATTERN =
  /[\d½¼¾\uFFFD]|n['’]t\b|\b(no|not|non?e|nothing|never|neither|without|unable|cannot|(did|could|was|have|had|do|wo|ca)nt|one|two|three|twice|quarter)\b/i;

/** Reads a cell that is one status word. A longer cell is free text, which the user maps. */
export function parseStatusWord(cell: string): DoseEntry['status'] | undefined {
  if (TAKEN_PATTERN.test(cell)) return 'taken';
  return SKIPPED_PATTERN.test(cell) ? 'skipped' : undefined;
}

/** An "x" is undefined, since it serves as both a tick and a cross. */
export function parseBoolean(cell: string): boolean | undefined {
  if (/^(yes|yep|true|ok|y|1|1\.0|[✓✔✅☑]\uFE0F?)$/i.test(cell)) return true;
  return /^(no|nope|false|n|0|0\.0|[✗✘❌✖☐]\uFE0F?)$/i.test(cell) ? false : undefined;
}

/** Reads "Left thigh" or "Stomach - Lower Right". Null unless `cell` names exactly one site. */
export function parseInjectionSite(cell: string): InjectionSiteId | null {
  const text = cell
    .toLowerCase()
    .replace(/abdomen|tummy|belly/, 'stomach')
    .replace('leg', 'thigh');
  const area = text.match(/stomach|thigh|arm/g)?.join();
  const sideWords = text.match(/left|right|\b[lr]\b/g);
  const side = sideWords?.map((word) => (word[0] === 'l' ? 'Left' : 'Right'));
  return INJECTION_SITE_IDS.find((id) => id === `${area}${side?.join()}`) ?? null;
}

/** True when `note` might contradict a dose with `status`. It never decides what happened. */
export function isDoubtfulNote(note: string, status: DoseEntry['status']): boolean {
  if (status === 'skipped') return /\b(took|injected|jabbed|(did|had) it)\b/i.test(note);
  return MISSED_DOSE_PATTERN.test(note) || NEGATION_OR_NUMBER_PATTERN.test(note);
}
