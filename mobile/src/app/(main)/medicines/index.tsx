export { MedicineDayScreen as default } from '@/features/otherMedicines';
