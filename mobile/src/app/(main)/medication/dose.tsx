export { DoseEntryScreen as default } from '@/features/medication';
