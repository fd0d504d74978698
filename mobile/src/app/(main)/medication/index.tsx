export { MedicationOverviewScreen as default } from '@/features/medication';
