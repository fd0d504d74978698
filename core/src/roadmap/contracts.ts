import * as z from 'zod';
import { emptyResponseSchema, type Endpoint } from '../api';
import { createTextSchema } from '../entities';
import { idParamsSchema, postCursorSchema, postInputSchema, postSchema } from '../moderation';

export const MAX_ROADMAP_BODY_LENGTH = 1000;

export const ROADMAP_STATUSES = [
  'suggested',
  'planned',
  'inProgress',
  'shipped',
  'declined',
] as const;
export const ROADMAP_FILTERS = ['all', 'unread', 'following', ...ROADMAP_STATUSES] as const;
export const ROADMAP_SORTS = ['mostVotes', 'newest'] as const;
export type RoadmapStatus = (typeof ROADMAP_STATUSES)[number];
export type RoadmapFilter = (typeof ROADMAP_FILTERS)[number];
export type RoadmapSort = (typeof ROADMAP_SORTS)[number];

export const suggestionSchema = postInputSchema.extend({
  body: createTextSchema(MAX_ROADMAP_BODY_LENGTH, 'Say a little about how it would help.'),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

const roadmapItemSchema = postSchema.extend({
  body: z.string(),
  status: z.enum(ROADMAP_STATUSES),
  voteCount: z.int(),
  hasVoted: z.boolean(),
  isFollowing: z.boolean(),
  /** The caller follows the item and last saw it with another status. */
  hasUnreadUpdate: z.boolean(),
});
export type RoadmapItem = z.infer<typeof roadmapItemSchema>;

export const listRoadmapEndpoint = {
  method: 'GET',
  path: '/roadmap',
  summary: 'List roadmap items',
  access: 'active',
  query: z.object({
    filter: z.enum(ROADMAP_FILTERS).default('all'),
    sort: z.enum(ROADMAP_SORTS).default('mostVotes'),
    cursor: postCursorSchema,
  }),
  response: z.object({ items: z.array(roadmapItemSchema), nextCursor: z.string().nullable() }),
} satisfies Endpoint;
export type RoadmapQuery = z.output<typeof listRoadmapEndpoint.query>;

export const countUnreadUpdatesEndpoint = {
  method: 'GET',
  path: '/roadmap/unread-count',
  summary: 'Count followed items whose status has changed since the caller saw them',
  access: 'active',
  response: z.object({ unreadCount: z.int() }),
} satisfies Endpoint;

const itemContract = {
  path: '/roadmap/:id',
  access: 'active',
  params: idParamsSchema,
  response: roadmapItemSchema,
} as const;

export const getRoadmapItemEndpoint = {
  ...itemContract,
  method: 'GET',
  summary: 'Read a roadmap item',
} satisfies Endpoint;

/** Error codes: `rate_limited`, `already_shared`. */
export const putSuggestionEndpoint = {
  ...itemContract,
  method: 'PUT',
  summary: 'Suggest an idea, which the author then votes for and follows',
  body: suggestionSchema,
} satisfies Endpoint;

export const withdrawSuggestionEndpoint = {
  ...itemContract,
  method: 'DELETE',
  summary: 'Delete the caller’s idea, or anonymise it once staff have given it a status',
  response: emptyResponseSchema,
} satisfies Endpoint;

export const setVoteEndpoint = {
  ...itemContract,
  method: 'PUT',
  path: '/roadmap/:id/vote',
  summary: 'Add or remove the caller’s vote',
  body: z.object({ hasVoted: z.boolean() }),
} satisfies Endpoint;

export const setFollowEndpoint = {
  ...itemContract,
  method: 'PUT',
  path: '/roadmap/:id/follow',
  summary: 'Follow or unfollow an item',
  body: z.object({ isFollowing: z.boolean() }),
} satisfies Endpoint;

export const setSeenStatusEndpoint = {
  ...itemContract,
  method: 'PUT',
  path: '/roadmap/:id/seen-status',
  summary: 'Record the status that the follower was shown',
  body: z.object({ status: z.enum(ROADMAP_STATUSES) }),
} satisfies Endpoint;
