export { RecordingScreen as default } from '@/features/movement';
