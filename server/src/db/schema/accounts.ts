import { SIGN_IN_METHODS } from '@cairnwell/core/accounts';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestampMs } from '../columns';

export const identityProviderEnum = pgEnum('identity_provider', SIGN_IN_METHODS);
export const challengePurposeEnum = pgEnum('challenge_purpose', [
  'registration',
  'passwordReset',
  'accountDeletion',
]);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Verified and normalised. Null when an identity provider withholds it, and once deleted. */
    email: text().unique(),
    dob: date(),
    consentedAt: timestampMs(),
    createdAt: timestampMs().notNull(),
    /** Set while the removal of the user's rows is queued. */
    deletedAt: timestampMs(),
    /** The greatest revision among this user's records and tombstones. */
    revision: bigint({ mode: 'number' }).notNull().default(0),
    /** A running estimate of the user's use of the storage quota. Null until first measured. */
    storedByteCount: bigint({ mode: 'number' }),
  },
  (table) => [
    check('consent_requires_dob', sql`${table.consentedAt} is null or ${table.dob} is not null`),
    index()
      .on(table.deletedAt)
      .where(sql`${table.deletedAt} is not null`),
    index()
      .on(table.createdAt)
      .where(sql`${table.consentedAt} is null`),
  ],
);

export const identities = pgTable(
  'identities',
  {
    provider: identityProviderEnum().notNull(),
    /** The normalised email for the `email` provider; otherwise the OpenID `sub` claim. */
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    passwordHash: text(),
    /** Apple's refresh token as a JWE, kept only to revoke it on deletion. */
    encryptedRefreshToken: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    /** Null once the account is deleted, so that its other devices get `account_deleted`. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Revoked from another device. The row stays, so that a later deletion still erases this one. */
    isRevoked: boolean().notNull().default(false),
    expiresAt: timestampMs().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const challenges = pgTable('challenges', {
  id: uuid().primaryKey(),
  purpose: challengePurposeEnum().notNull(),
  email: text().notNull(),
  passwordHash: text(),
  /** Null when the mail held no code; every attempt is then incorrect. */
  codeHash: text(),
  attemptCount: integer().notNull(),
  expiresAt: timestampMs().notNull(),
});

/** One row per mail sent for a challenge; the resend gap and the daily cap count these. */
export const codeDeliveries = pgTable(
  'code_deliveries',
  {
    emailHash: text().notNull(),
    /** Keyed hash of the email and the requester's network. Null in rows written by 1.0.0. */
    requesterHash: text(),
    sentAt: timestampMs().notNull(),
  },
  (table) => [primaryKey({ columns: [table.emailHash, table.sentAt] })],
);

/** The nonce of each accepted identity token, kept until that token expires. */
export const usedNonces = pgTable('used_nonces', {
  nonceHash: text().primaryKey(),
  expiresAt: timestampMs().notNull(),
});
