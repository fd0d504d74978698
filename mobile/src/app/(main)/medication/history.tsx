export { PlanHistoryScreen as default } from '@/features/medication';
