import { HELPLINES, OFFICIAL_PAGES } from '../helplines';

/** The screens that a reply may link to. Opening one changes no data. */
export const COACH_LINK_PATHS = {
  home: '/',
  progress: '/progress',
  log: '/log',
  settings: '/settings',
  medication: '/medication',
  stock: '/medication/stock',
  appointments: '/medication/reviews',
  otherMedicines: '/medicines',
  readings: '/readings',
  weeklyReview: '/weeks',
  water: '/water',
  weight: '/weight',
  food: '/food',
  movement: '/movement',
  wellbeing: '/wellbeing',
  recipes: '/recipes',
  import: '/import',
  roadmap: '/roadmap',
  help: '/help',
} as const;

export type ReplyLink =
  | { kind: 'screen'; path: (typeof COACH_LINK_PATHS)[keyof typeof COACH_LINK_PATHS] }
  | { kind: 'phone' | 'website'; url: string; contact: string };

const findHostname = (url: string): string | undefined =>
  /^https:\/\/(?:www\.)?([a-z\d.-]+)(?:[/?#]|$)/.exec(url)?.[1];

/** Returns null unless `url` is a listed screen, a helpline's number or a page on a listed host. */
export function parseReplyLink(url: string): ReplyLink | null {
  const path = Object.values(COACH_LINK_PATHS).find((screenPath) => screenPath === url);
  if (path) return { kind: 'screen', path };
  const helplines = Object.values(HELPLINES);
  const hostname = findHostname(url);
  if (!hostname) {
    const helpline = helplines.find((candidate) => candidate.url === url);
    return helpline ? { kind: 'phone', ...helpline } : null;
  }
  const listedPages = [...helplines, ...Object.values(OFFICIAL_PAGES)];
  const isListed = listedPages.some((page) => findHostname(page.url) === hostname);
  return isListed ? { kind: 'website', url, contact: hostname } : null;
}
