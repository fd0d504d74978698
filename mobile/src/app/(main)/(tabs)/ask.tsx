export { AskScreen as default } from '@/features/coach';
