export interface OfficialPage {
  url: `https://${string}`;
  /** The page is about these medicines only. Names are lower case. */
  medicineNames?: readonly string[];
}

/** What a refusal offers, most specific first. Addresses are as of January 2027. */
export const OFFICIAL_PAGES = {
  mounjaroLeaflet: {
    url: 'https://www.medicines.org.uk/emc/product/15485/pil',
    medicineNames: ['mounjaro', 'tirzepatide'],
  },
  nhsTirzepatide: {
    url: 'https://www.nhs.uk/medicines/tirzepatide/',
    medicineNames: ['mounjaro', 'tirzepatide'],
  },
  nhsSemaglutide: {
    url: 'https://www.nhs.uk/medicines/semaglutide/',
    medicineNames: ['wegovy', 'ozempic', 'rybelsus', 'semaglutide'],
  },
  leafletSearch: { url: 'https://www.gov.uk/guidance/find-product-information-about-medicines' },
  nhsMedicines: { url: 'https://www.nhs.uk/medicines/' },
  nhsSymptoms: { url: 'https://www.nhs.uk/symptoms/' },
} satisfies Record<string, OfficialPage>;

export type OfficialPageName = keyof typeof OFFICIAL_PAGES;

const isPageName = (name: string): name is OfficialPageName => name in OFFICIAL_PAGES;

/** Returns the general pages, after those about a medicine that `text` names. */
export function listOfficialPages(text: string): OfficialPageName[] {
  const lowerCaseText = text.toLowerCase();
  return Object.keys(OFFICIAL_PAGES)
    .filter(isPageName)
    .filter((pageName) => {
      const { medicineNames }: OfficialPage = OFFICIAL_PAGES[pageName];
      return medicineNames?.some((name) => lowerCaseText.includes(name)) ?? true;
    });
}
