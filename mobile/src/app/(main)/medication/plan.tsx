export { PlanEditorScreen as default } from '@/features/medication';
