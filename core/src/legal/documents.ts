import { dataCredits } from './dataCredits';
import type { LegalDocument } from './legalDocument';
import { medicalDisclaimer } from './medicalDisclaimer';
import { privacyPolicy } from './privacyPolicy';
import { termsOfUse } from './termsOfUse';

/** The server publishes each document at `/legal/<slug>`. */
export const LEGAL_SLUGS = ['privacy', 'terms', 'medical', 'credits'] as const;
export type LegalSlug = (typeof LEGAL_SLUGS)[number];

export const legalDocuments: Record<LegalSlug, LegalDocument> = {
  privacy: privacyPolicy,
  terms: termsOfUse,
  medical: medicalDisclaimer,
  credits: dataCredits,
};
