export { MedicineScheduleScreen as default } from '@/features/otherMedicines';
