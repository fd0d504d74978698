export { SuggestionScreen as default } from '@/features/roadmap';
