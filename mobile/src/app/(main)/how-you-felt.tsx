export { DoseCycleScreen as default } from '@/features/progress';
