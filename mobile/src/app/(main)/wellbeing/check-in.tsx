export { CheckinScreen as default } from '@/features/wellbeing';
