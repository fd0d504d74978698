export { DataExportScreen as default } from '@/features/account';
