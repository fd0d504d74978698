export { MeasurementEntryScreen as default } from '@/features/weight';
