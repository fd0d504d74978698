export { StockScreen as default } from '@/features/medication';
