export { MaintenanceScreen as default } from '@/features/weight';
