import { sharedFilesTask } from '@/features/account';
import type { BackgroundTask } from '@/features/common';
import { companionTask } from '@/features/companion';
import { healthTask } from '@/features/health';
import { provisionalDosesTask } from '@/features/medication';
import { recordingTask } from '@/features/movement';
import { lockOfferTask } from '@/features/privacy';
import { accountDetailsTask } from '@/features/profile';
import { reminderTask } from '@/features/reminders';
import { roadmapTask } from '@/features/roadmap';
import { timelinePreloadTask } from '@/features/timeline';
import { backgroundRefreshTask } from './backgroundRuns';
import { syncTask } from './syncTask';

/** A function, so that the tasks' modules are evaluated after the first screen has painted. */
export function listBackgroundTasks(): readonly BackgroundTask[] {
  return [
    syncTask,
    provisionalDosesTask,
    reminderTask,
    backgroundRefreshTask,
    healthTask,
    recordingTask,
    companionTask,
    sharedFilesTask,
    roadmapTask,
    accountDetailsTask,
    lockOfferTask,
    timelinePreloadTask,
  ];
}
