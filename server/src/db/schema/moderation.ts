import { POST_REPORT_REASONS } from '@cairnwell/core/moderation';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  pgEnum,
  pgTable,
  pgView,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestampMs } from '../columns';
import { users } from './accounts';
import { recipes } from './recipes';
import { roadmapItems } from './roadmap';

export const postReportReasonEnum = pgEnum('post_report_reason', POST_REPORT_REASONS);

export const postReports = pgTable(
  'post_reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    recipeId: uuid().references(() => recipes.id, { onDelete: 'cascade' }),
    roadmapItemId: uuid().references(() => roadmapItems.id, { onDelete: 'cascade' }),
    reason: postReportReasonEnum().notNull(),
    reportedAt: timestampMs().notNull(),
    /** Set by a moderator. */
    resolvedAt: timestampMs(),
  },
  (table) => [
    uniqueIndex().on(table.recipeId, table.userId),
    uniqueIndex().on(table.roadmapItemId, table.userId),
    index().on(table.userId),
    check('has_one_post', sql`num_nonnulls(${table.recipeId}, ${table.roadmapItemId}) = 1`),
  ],
);

export const authorBlocks = pgTable(
  'author_blocks',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    authorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** Copied from the post. Only a block with a name covers the author's other posts. */
    authorName: text(),
    /** A recipe or roadmap item. It has no foreign key, because a block outlasts its post. */
    postId: uuid().notNull(),
    postTitle: text().notNull(),
    /** A trigger adds each covered post that loses its name, so that it stays hidden. */
    formerlyNamedPostIds: uuid().array().notNull().default([]),
    createdAt: timestampMs().notNull(),
  },
  (table) => [
    uniqueIndex('author_blocks_byline_index').on(
      table.userId,
      table.authorId,
      sql`(author_name is null)`,
    ),
    index().on(table.authorId),
  ],
);

/** The moderators' queue. It runs with its owner's privileges and names no reporter. */
export const openReports = pgView('open_reports', {}).as(sql`
  select 'recipe' as kind, post.id as item_id, report.id as report_id, report.reason::text,
    report.reported_at, post.author_name, post.title, post.steps as body
  from post_reports report join recipes post on post.id = report.recipe_id
  where report.resolved_at is null and not post.hidden
  union all
  select 'roadmapItem', post.id, report.id, report.reason::text,
    report.reported_at, post.author_name, post.title, post.body
  from post_reports report join roadmap_items post on post.id = report.roadmap_item_id
  where report.resolved_at is null and not post.hidden
  union all
  select 'coachReply', reply_id, reply_id, reason::text,
    reported_at, null, question_text, reply_text
  from coach_reports
  where resolved_at is null
`);
