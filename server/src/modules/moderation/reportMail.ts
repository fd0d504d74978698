import { openReports } from '../../db/schema/moderation';
import type { AppDependencies } from '../../dependencies';

/** Sends only a count, because a report can hold health details. Sends nothing when it is 0. */
export async function mailOpenReportCount({
  config,
  database,
  mailer,
}: AppDependencies): Promise<void> {
  const reportCount = await database.$count(openReports);
  if (reportCount === 0) return;
  const summary = `${reportCount} open ${reportCount === 1 ? 'report' : 'reports'}`;
  await mailer.sendMail(config.OPERATOR_EMAIL, {
    subject: `Cairnwell has ${summary}`,
    text: `Cairnwell has ${summary} waiting for a moderator, in the database’s open_reports view.`,
  });
}
