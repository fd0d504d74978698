export { SymptomEntryScreen as default } from '@/features/wellbeing';
