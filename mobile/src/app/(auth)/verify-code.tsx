export { CodeEntryScreen as default } from '@/features/auth';
