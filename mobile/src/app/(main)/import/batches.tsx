export { BatchesScreen as default } from '@/features/import';
