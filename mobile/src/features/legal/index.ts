export { BulletList } from './BulletList';
export { LegalDocumentScreen } from './LegalDocumentScreen';
export { LegalLinks } from './LegalLinks';
export { LegalOverviewScreen } from './LegalOverviewScreen';
