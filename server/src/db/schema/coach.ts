import { CHAT_ROLES, REPLY_KINDS, REPORT_REASONS, type DatedQuery } from '@cairnwell/core/coach';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestampMs } from '../columns';
import { users } from './accounts';

export const chatRoleEnum = pgEnum('chat_role', CHAT_ROLES);
export const replyKindEnum = pgEnum('reply_kind', REPLY_KINDS);
export const replyReportReasonEnum = pgEnum('reply_report_reason', REPORT_REASONS);

export const chatMessages = pgTable(
  'chat_messages',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The client generates the id of a `user` message. */
    id: uuid().notNull(),
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    role: chatRoleEnum().notNull(),
    text: text().notNull(),
    at: timestampMs().notNull(),
    /** The message that an `assistant` message answers. */
    questionId: uuid(),
    /** Equal on a question and its reply. */
    replyKind: replyKindEnum().notNull(),
    /** The topic and period of a `records` reply. It holds no figure. */
    recordQuery: jsonb().$type<DatedQuery>(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    uniqueIndex().on(table.userId, table.questionId),
    index().on(table.userId, table.sequenceNumber),
    check(
      'reply_has_question',
      sql`(${table.role} = 'assistant') = (${table.questionId} is not null)`,
    ),
  ],
);

/** Holds copies, so that staff need no access to `chat_messages` and clearing a chat loses none. */
export const coachReports = pgTable(
  'coach_reports',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    replyId: uuid().notNull(),
    reason: replyReportReasonEnum().notNull(),
    questionText: text().notNull(),
    replyText: text().notNull(),
    replyKind: replyKindEnum().notNull(),
    reportedAt: timestampMs().notNull(),
    /** Set by a moderator. */
    resolvedAt: timestampMs(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.replyId] })],
);
