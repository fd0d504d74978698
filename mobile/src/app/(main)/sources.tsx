export { ConnectedSourcesScreen as default } from '@/features/health';
