export { MovementOverviewScreen as default } from '@/features/movement';
