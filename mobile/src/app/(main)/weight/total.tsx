export { TotalChangeScreen as default } from '@/features/weight';
