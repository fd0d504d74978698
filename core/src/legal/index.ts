export { LEGAL_SLUGS, legalDocuments, type LegalSlug } from './documents';
export type { LegalSection } from './legalDocument';
export { buildOperatorSection, operatorEndpoint, type Operator } from './operator';
