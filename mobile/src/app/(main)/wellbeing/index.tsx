export { WellbeingScreen as default } from '@/features/wellbeing';
