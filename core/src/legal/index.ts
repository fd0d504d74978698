export { LEGAL_SLUGS, legalDocuments, type LegalSlug } from './documents';
export type { PolicySection } from './legalDocument';
export { buildOperatorSection, operatorEndpoint, type Operator } from './operator';
