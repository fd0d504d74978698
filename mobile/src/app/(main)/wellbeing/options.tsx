export { WellbeingOptionsScreen as default } from '@/features/wellbeing';
