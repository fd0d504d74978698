import type { CoachExchange, ReportReason } from '@cairnwell/core/coach';
import type { Timestamp } from '@cairnwell/core/time';
import { and, desc, eq, isNotNull, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database';
import { chatMessages, coachReports } from '../../db/schema/coach';
import { profiles } from '../../db/schema/settings';
import type { GeneratedReply } from './generateReply';

interface ExchangeFilter {
  limit?: number;
  questionId?: string;
  replyId?: string;
  /** The cursor of an exchange; selects those before it. */
  cursor?: string;
}

const questions = alias(chatMessages, 'questions');
const replies = chatMessages;

/** Newest first. */
export function listExchanges(
  database: Database,
  userId: string,
  { limit = 1, questionId, replyId, cursor }: ExchangeFilter,
): Promise<(CoachExchange & { cursor: string })[]> {
  const { id, text, at, replyKind: kind, recordQuery } = replies;
  const isReported = isNotNull(coachReports.reason).mapWith(Boolean);
  return database
    .select({
      question: { id: questions.id, text: questions.text, at: questions.at },
      reply: { id, text, at, kind, recordQuery, isReported },
      cursor: sql`${replies.sequenceNumber}`.mapWith(String),
    })
    .from(replies)
    .innerJoin(questions, and(eq(questions.userId, userId), eq(questions.id, replies.questionId)))
    .leftJoin(
      coachReports,
      and(eq(coachReports.userId, userId), eq(coachReports.replyId, replies.id)),
    )
    .where(
      and(
        eq(replies.userId, userId),
        questionId ? eq(replies.questionId, questionId) : undefined,
        replyId ? eq(replies.id, replyId) : undefined,
        cursor ? lt(replies.sequenceNumber, Number(cursor)) : undefined,
      ),
    )
    .orderBy(desc(replies.sequenceNumber))
    .limit(limit);
}

/** Stores nothing and returns false when the user already has a message with `question.id`. */
export function insertExchange(
  database: Database,
  userId: string,
  { question, reply }: CoachExchange & { reply: GeneratedReply },
): Promise<boolean> {
  const sharedFields = { userId, replyKind: reply.kind };
  return database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .insert(chatMessages)
      .values({ ...question, ...sharedFields, role: 'user' })
      .onConflictDoNothing();
    if (rowCount === 0) return false;
    await transaction
      .insert(chatMessages)
      .values({ ...reply, ...sharedFields, role: 'assistant', questionId: question.id });
    return true;
  });
}

export async function deleteMessages(database: Database, userId: string): Promise<void> {
  await database.delete(chatMessages).where(eq(chatMessages.userId, userId));
}

export async function upsertReport(
  database: Database,
  { question, reply }: CoachExchange,
  report: { userId: string; reason: ReportReason; reportedAt: Timestamp },
): Promise<void> {
  const copies = { questionText: question.text, replyText: reply.text, replyKind: reply.kind };
  const target = [coachReports.userId, coachReports.replyId];
  await database
    .insert(coachReports)
    .values({ ...report, ...copies, replyId: reply.id })
    .onConflictDoUpdate({ target, set: { reason: report.reason } });
}

export async function hasCoachConsent(database: Database, userId: string): Promise<boolean> {
  const filter = and(eq(profiles.userId, userId), isNotNull(profiles.coachConsentAt));
  return (await database.$count(profiles, filter)) > 0;
}
