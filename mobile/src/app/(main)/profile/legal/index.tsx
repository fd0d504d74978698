export { LegalOverviewScreen as default } from '@/features/legal';
