export { WaterDayScreen as default } from '@/features/water';
