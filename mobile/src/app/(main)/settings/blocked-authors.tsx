export { BlockedAuthorsScreen as default } from '@/features/moderation';
