export { RoadmapScreen as default } from '@/features/roadmap';
