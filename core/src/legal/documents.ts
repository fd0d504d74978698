import { dataCredits } from './dataCredits';
import type { LegalDocument } from './legalDocument';
import { medicalDisclaimer } from './medicalDisclaimer';
import { privacyDocument } from './privacyDocument';
import { termsDocument } from './termsDocument';

/** The server publishes each document at `/legal/<slug>`. */
export const LEGAL_SLUGS = ['privacy', 'terms', 'medical', 'credits'] as const;
export type LegalSlug = (typeof LEGAL_SLUGS)[number];

export const legalDocuments: Record<LegalSlug, LegalDocument> = {
  privacy: privacyDocument,
  terms: termsDocument,
  medical: medicalDisclaimer,
  credits: dataCredits,
};
