export { RoadmapItemScreen } from './RoadmapItemScreen';
export { RoadmapRow } from './RoadmapRow';
export { RoadmapScreen } from './RoadmapScreen';
export { SuggestionScreen } from './SuggestionScreen';
export { roadmapTask } from './unreadCountQuery';
export { useUnreadUpdateCount } from './useUnreadUpdateCount';
