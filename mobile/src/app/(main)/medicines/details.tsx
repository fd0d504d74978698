export { MedicineDetailsScreen as default } from '@/features/otherMedicines';
