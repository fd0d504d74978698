export { MedicineDoseScreen as default } from '@/features/otherMedicines';
