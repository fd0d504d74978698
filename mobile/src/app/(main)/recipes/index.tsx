export { RecipeFeedScreen as default } from '@/features/recipes';
