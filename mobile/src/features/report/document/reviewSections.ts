import { listOpenQuestions, listUpcomingAppointments } from '@cairnwell/core/appointments';
import { compareByCreation } from '@cairnwell/core/entities';
import { countPackDoses } from '@cairnwell/core/medication';
import { formatPackName } from '@/features/medication';
import { joinDetails } from '@/i18n/common';
import { reportText } from '@/i18n/report';
import { supplyText } from '@/i18n/supply';
import { formatReportDate, type ReportSources, type SummarySection } from './sources';

const RECENT_PACK_COUNT = 5;

/** Returns no section when the user has no open question. */
export function createQuestionSections({
  appointments,
  questions,
  today,
}: ReportSources): SummarySection[] {
  const text = reportText.questions;
  const upcomingAppointments = listUpcomingAppointments(appointments, today);
  const [appointment] = upcomingAppointments;
  const rows = listOpenQuestions(questions, upcomingAppointments, appointment).map((question) => [
    question.text,
  ]);
  if (rows.length === 0) return [];
  const caption =
    appointment &&
    joinDetails(text.formatReview(formatReportDate(appointment.date)), appointment.clinician);
  return [
    {
      title: text.title,
      table: { caption, columns: [{ title: text.question, widthPercent: 100 }], rows },
    },
  ];
}

/** Returns no section when the user has recorded no pack. */
export function createPackSections({ packs, doses }: ReportSources): SummarySection[] {
  const text = reportText.packs;
  const rows = [...packs]
    .sort(compareByCreation)
    .slice(-RECENT_PACK_COUNT)
    .reverse()
    .map((pack) => [
      formatPackName(pack),
      joinDetails(pack.pharmacy, pack.purchaseDate && formatReportDate(pack.purchaseDate)),
      pack.openedDate
        ? joinDetails(
            supplyText.formatOpened(formatReportDate(pack.openedDate), true),
            supplyText.formatUsed(countPackDoses(pack, doses), pack.doseCount),
          )
        : supplyText.statuses[pack.isFinished ? 'finished' : 'unopened'],
    ]);
  if (rows.length === 0) return [];
  const columns = [
    { title: reportText.doses.medicine, widthPercent: 28 },
    { title: text.purchase, widthPercent: 36 },
    { title: text.use, widthPercent: 36 },
  ];
  return [{ title: text.title, table: { columns, rows } }];
}
