export { SpeakScreen as default } from '@/features/speak';
