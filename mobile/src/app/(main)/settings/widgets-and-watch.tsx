export { CompanionSettingsScreen as default } from '@/features/companion';
