export { listOfficialPages, OFFICIAL_PAGES, type OfficialPageName } from './officialPages';

export interface Helpline {
  /** The number or web address as people write it. */
  contact: string;
  url: `tel:${string}` | `https://${string}`;
}

function createPhoneLine(phoneNumber: string): Helpline {
  return { contact: phoneNumber, url: `tel:${phoneNumber.replaceAll(' ', '')}` };
}

function createWebsite(hostname: string, path = ''): Helpline {
  return { contact: hostname, url: `https://${hostname}${path}` };
}

/** UK services as of January 2027. Northern Ireland has no 111 and no single urgent-care number. */
export const HELPLINES = {
  emergency: createPhoneLine('999'),
  nhs111: createPhoneLine('111'),
  northernIrelandUrgentCare: createWebsite(
    'online.hscni.net',
    '/our-work/no-more-silos/phone-first-faqs/',
  ),
  samaritans: createPhoneLine('116 123'),
  lifeline: createPhoneLine('0808 808 8000'),
  beatEngland: createPhoneLine('0808 801 0677'),
  beatScotland: createPhoneLine('0808 801 0432'),
  beatWales: createPhoneLine('0808 801 0433'),
  beatNorthernIreland: createPhoneLine('0808 801 0434'),
  yellowCard: createWebsite('yellowcard.mhra.gov.uk'),
} satisfies Record<string, Helpline>;

export type HelplineName = keyof typeof HELPLINES;
