export { ConsentsScreen as default } from '@/features/account';
