export { useTimelineContent } from './useTimelineContent';
export { WeightTimelineCard } from './WeightTimelineCard';
