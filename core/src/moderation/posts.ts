import * as z from 'zod';
import { createTextSchema, idSchema, MAX_DISPLAY_NAME_LENGTH, timestampSchema } from '../entities';

/** A post is content that other users can read. */
export const POST_KINDS = ['recipe', 'roadmapItem'] as const;
export type PostKind = (typeof POST_KINDS)[number];

export const MAX_POST_TITLE_LENGTH = 80;

/** Holds no identifier: reports and blocks address an author through a post. */
const authorSchema = z.object({
  kind: z.enum(['official', 'self', 'member', 'deleted']),
  name: z.string().nullable(),
});
export type Author = z.infer<typeof authorSchema>;

export const postSchema = z.object({
  id: idSchema,
  title: z.string(),
  author: authorSchema,
  createdAt: timestampSchema,
  /** A restore undid an edit, so only the author sees the post until they save it again. */
  isWithheld: z.boolean().optional(),
});
export type Post = z.infer<typeof postSchema>;

export const postInputSchema = z.object({
  title: createTextSchema(MAX_POST_TITLE_LENGTH, 'Give it a title.').overwrite((title) =>
    title.replace(/\s+/g, ' '),
  ),
  /** Null posts anonymously. */
  authorName: createTextSchema(MAX_DISPLAY_NAME_LENGTH)
    .refine((name) => !/cairn\W*well/i.test(name), 'That name is kept for the Cairnwell team.')
    .nullable(),
});

export const idParamsSchema = z.object({ id: idSchema });

/** The sort key and sequence number of the previous page's last post. */
export const postCursorSchema = z
  .string()
  .regex(/^-?\d{1,15}_\d{1,15}$/)
  .optional();
