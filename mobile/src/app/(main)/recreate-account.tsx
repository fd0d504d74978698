export { RecreateAccountScreen as default } from '@/features/auth';
