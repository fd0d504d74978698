/** The screens that a reply may link to. Opening one changes no data. */
export const COACH_LINK_PATHS = {
  home: '/',
  progress: '/progress',
  log: '/log',
  settings: '/settings',
  medication: '/medication',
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

/** Returns null unless `url` is a listed screen, a phone number or an HTTPS address. */
export function parseReplyLink(url: string): ReplyLink | null {
  const path = Object.values(COACH_LINK_PATHS).find((screenPath) => screenPath === url);
  if (path) return { kind: 'screen', path };
  const phoneNumber = /^tel:(\+?\d{3,15})$/.exec(url)?.[1];
  if (phoneNumber) return { kind: 'phone', url, contact: phoneNumber };
  const hostname = /^https:\/\/([a-z\d.-]+)(?:[/?#]|$)/i.exec(url)?.[1];
  return hostname ? { kind: 'website', url, contact: hostname } : null;
}
