import { expect, it } from 'vitest';
import { createWeight } from '../../progress/__tests__/fixtures';
import { addDays } from '../../time';
import { listAvailableSections, renderReportHtml, sampleWeights } from '..';

it('escapes the text of every field', () => {
  const text = '</title><img src="x">&';
  const section = {
    title: text,
    message: text,
    facts: [{ label: text, value: text, detail: text }],
    table: { caption: text, columns: [{ title: text, widthPercent: 100 }], rows: [[text]] },
  };
  const html = renderReportHtml(
    { title: text, subtitle: text, notice: text, sections: [section] },
    String,
  );
  expect(html).not.toContain('<img');
  expect(html.match(/&#60;\/title&#62;&#60;img src=&#34;x&#34;&#62;&#38;/g)).toHaveLength(12);
});

it('repeats the subtitle in the page footer, as an escaped CSS string', () => {
  const subtitle = "Siân O'Neill</style>";
  expect(renderReportHtml({ title: '', subtitle, notice: '', sections: [] }, String)).toContain(
    String.raw`@bottom-left { content: 'Si\e2 n\20 O\27 Neill\3c \2f style\3e '; }`,
  );
});

it('offers only the sections of enabled trackers', () => {
  expect(listAvailableSections(['water', 'wellbeing', 'weight'])).toEqual([
    'weight',
    'symptoms',
    'notes',
  ]);
});

it.each([
  [3, 'all', ['2027-01-01', '2027-01-02', '2027-01-03']],
  [20, 'weekly', ['2027-01-01', '2027-01-03', '2027-01-10', '2027-01-17', '2027-01-20']],
  [115, 'monthly', ['2027-01-01', '2027-01-31', '2027-02-28', '2027-03-31', '2027-04-25']],
])('samples %i daily weights as %s', (dayCount, expectedSampling, expectedDates) => {
  const { sampling, readings } = sampleWeights(
    Array.from({ length: dayCount }, (_, index) => createWeight(addDays('2027-01-01', index), 90)),
  );
  expect([sampling, readings.map(({ id }) => id)]).toEqual([expectedSampling, expectedDates]);
});
