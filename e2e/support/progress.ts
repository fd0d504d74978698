import type { EntityFields } from '@cairnwell/core/entities';
import { getCheckinId } from '@cairnwell/core/wellbeing';
import { expect, type Page } from '@playwright/test';
import { buildDose, WEEKLY_PLAN } from './medication';
import { createReading } from './weight';

function createCheckin(date: string, fields: Partial<EntityFields<'wellbeingCheckin'>> = {}) {
  return { id: getCheckinId(date), date, mood: 4, energy: 3, symptoms: [], note: null, ...fields };
}

/** Five weeks of treatment at two strengths, with one skipped dose. */
export const TREATMENT_RECORDS = {
  medicationPlan: [WEEKLY_PLAN],
  doseEntry: [
    buildDose('2027-02-01T09:00', { doseMg: 5 }),
    buildDose('2027-02-08T09:00', { doseMg: 5 }),
    buildDose('2027-02-15T09:00', {
      doseMg: 5,
      status: 'skipped',
      skipReason: '<b>Away</b> & ill',
    }),
    buildDose('2027-02-22T09:00'),
    buildDose('2027-03-01T09:00', { injectionSite: 'thighLeft' }),
  ],
  weightReading: [
    createReading('2027-02-01', 100),
    createReading('2027-02-22', 96.5),
    createReading('2027-03-08', 94),
  ],
  wellbeingCheckin: [
    createCheckin('2027-02-22'),
    createCheckin('2027-02-23', { mood: 2, symptoms: ['nausea'], note: 'Argued with Jo' }),
    createCheckin('2027-02-24', { symptoms: ['nausea', 'headache'] }),
    createCheckin('2027-03-01'),
    createCheckin('2027-03-02', { mood: 3, energy: 1, symptoms: ['nausea'] }),
    createCheckin('2027-03-03'),
    createCheckin('2027-03-04'),
  ],
};

/** Presses Share PDF, and opens the page that went to the PDF service in a new tab. */
export async function shareSummary(page: Page): Promise<Page> {
  const listSources = () => page.evaluate(() => window.cairnwellPreview.pdf.sharedSources);
  const previousCount = (await listSources()).length;
  await page.getByRole('button', { name: 'Share PDF' }).click();
  await expect.poll(listSources).toHaveLength(previousCount + 1);
  const documentPage = await page.context().newPage();
  await documentPage.setContent((await listSources()).at(-1)?.html ?? '');
  return documentPage;
}
