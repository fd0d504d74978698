import * as z from 'zod';
import { emptyResponseSchema, type Endpoint } from '../api';
import { idSchema } from '../entities';
import { idParamsSchema, POST_KINDS } from './posts';

export const POST_REPORT_REASONS = ['offensive', 'unsafe', 'spam', 'other'] as const;
export type PostReportReason = (typeof POST_REPORT_REASONS)[number];

const postReferenceSchema = z.object({ postKind: z.enum(POST_KINDS), postId: idSchema });
export type PostReference = z.infer<typeof postReferenceSchema>;

/** The name and title are the blocked post's. Without a name, the block covers no later post. */
const authorBlockSchema = z.object({
  id: idSchema,
  authorName: z.string().nullable(),
  /** Null once the post is hidden or deleted. */
  postTitle: z.string().nullable(),
});
export type AuthorBlock = z.infer<typeof authorBlockSchema>;

export const reportPostEndpoint = {
  method: 'POST',
  path: '/reports',
  summary: 'Report a post and hide it from the caller; a repeat replaces the earlier report',
  access: 'active',
  body: postReferenceSchema.extend({ reason: z.enum(POST_REPORT_REASONS) }),
  response: emptyResponseSchema,
} satisfies Endpoint;

/** Error codes: `not_blockable`, `too_many_blocks`. */
export const blockAuthorEndpoint = {
  method: 'POST',
  path: '/blocks',
  summary: 'Hide a post from the caller and, if it is named, its author’s other named posts',
  access: 'active',
  body: postReferenceSchema,
  response: emptyResponseSchema,
} satisfies Endpoint;

export const listBlocksEndpoint = {
  method: 'GET',
  path: '/blocks',
  summary: 'List blocked authors, newest first',
  access: 'active',
  response: z.object({ blocks: z.array(authorBlockSchema) }),
} satisfies Endpoint;

export const deleteBlockEndpoint = {
  method: 'DELETE',
  path: '/blocks/:id',
  summary: 'Unblock an author',
  access: 'active',
  params: idParamsSchema,
  response: emptyResponseSchema,
} satisfies Endpoint;
