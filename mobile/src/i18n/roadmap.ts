import type { RoadmapFilter, RoadmapSort } from '@cairnwell/core/roadmap';
import { formatCount } from './common';

/** Every status is also a filter. */
export const roadmapFilterNames: Record<RoadmapFilter, string> = {
  all: 'All',
  unread: 'Updates',
  following: 'Following',
  suggested: 'Suggested',
  planned: 'Planned',
  inProgress: 'In progress',
  shipped: 'Shipped',
  declined: 'Declined',
};

export const roadmapSortNames: Record<RoadmapSort, string> = {
  mostVotes: 'Most votes',
  newest: 'Newest',
};

export const roadmapText = {
  title: 'Roadmap',
  section: 'Community',
  rowSubtitle: 'Suggest and vote on ideas',
  formatUpdateCount: (count: number): string => formatCount(count, 'update'),
  formatUpdateNotice: (count: number): string =>
    count === 1 ? 'An idea you follow has an update.' : `${count} ideas you follow have updates.`,
  showUpdates: 'Show',
  filter: 'Show ideas',
  sort: 'Sort by',
  empty: {
    title: 'No ideas here yet',
    message: 'Try another filter, or suggest an idea of your own.',
  },
  first: {
    title: 'What should we build next?',
    message: 'Suggest an idea, and others can vote for it.',
  },
  noFollows: {
    title: 'Nothing new',
    message: 'Follow an idea, and you’ll see an update when its status changes.',
  },
  item: {
    title: 'Idea',
    update: 'New update',
    formatUpdate: (statusName: string): string =>
      `Update: this idea is now ${statusName.toLowerCase()}.`,
    formatVoteCount: (count: number): string => formatCount(count, 'vote'),
    formatVoteLabel: (title: string, count: number): string =>
      `Vote for ${title}, ${formatCount(count, 'vote')}`,
    follow: 'Follow',
    following: 'Following',
    formatFollowLabel: (title: string): string => `Follow ${title}`,
    followHint: 'When an idea you follow changes status, you’ll see an update in Settings.',
  },
  form: {
    heading: 'Suggest an idea',
    title: 'Title',
    body: 'How would it help you?',
    submit: 'Share idea',
    shared: 'Idea shared. You’re following it.',
  },
};
