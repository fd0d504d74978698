export { DrinkEntryScreen as default } from '@/features/water';
