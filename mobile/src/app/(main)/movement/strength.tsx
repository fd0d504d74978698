export { StrengthSessionScreen as default } from '@/features/movement';
