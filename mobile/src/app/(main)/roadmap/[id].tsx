export { RoadmapItemScreen as default } from '@/features/roadmap';
