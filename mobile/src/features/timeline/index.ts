export {
  createTimeline,
  describeDoses,
  listDosesInRange,
  type TimelineSources,
} from './createTimeline';
export { createDoseHeadline, formatChangePercentage } from './headlines';
export { timelinePreloadTask } from './timelinePreloadTask';
export { useTimelineContent } from './useTimelineContent';
export { WeightTimelineCard } from './WeightTimelineCard';
