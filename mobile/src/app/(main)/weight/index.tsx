export { MeasurementsScreen as default } from '@/features/weight';
