export { PackEditorScreen as default } from '@/features/medication';
