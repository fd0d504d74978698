export { VitalEntryScreen as default } from '@/features/readings';
