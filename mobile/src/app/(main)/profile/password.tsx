export { PasswordChangeScreen as default } from '@/features/account';
