export { TrackersScreen as default } from '@/features/settings';
