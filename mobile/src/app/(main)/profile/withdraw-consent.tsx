export { ConsentWithdrawalScreen as default } from '@/features/account';
