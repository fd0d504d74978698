import { expect } from '@playwright/test';
import * as z from 'zod';
import { INBOX_URL } from './environment';

const inboxSchema = z.array(
  z.object({
    to: z.array(z.object({ address: z.string() })),
    time: z.coerce.date(),
    text: z.string(),
  }),
);

/** Returns the text of each message to `email`, oldest first. */
export async function listEmails(email: string, inboxUrl = INBOX_URL): Promise<string[]> {
  const response = await fetch(`${inboxUrl}/api/email`);
  return inboxSchema
    .parse(await response.json())
    .filter(({ to }) => to.some(({ address }) => address === email))
    .sort((first, second) => first.time.getTime() - second.time.getTime())
    .map(({ text }) => text);
}

/** Waits until `email` has received `messageCount` messages, then returns the newest one's code. */
export async function readEmailedCode(
  email: string,
  messageCount = 1,
  inboxUrl = INBOX_URL,
): Promise<string> {
  await expect
    .poll(
      async () => (await listEmails(email, inboxUrl)).length,
      `message count for email=${email}`,
    )
    .toBeGreaterThanOrEqual(messageCount);
  const code = (await listEmails(email, inboxUrl)).at(-1)?.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`the newest message to email=${email} has no six-digit code`);
  return code;
}
