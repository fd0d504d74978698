import { expect, it } from 'vitest';
import { listOfficialPages } from '../../helplines';
import { parseReplyLink } from '../links';

it.each([
  ['/water', 'screen'],
  ['tel:116123', 'phone'],
  ['https://www.nhs.uk/live-well/', 'website'],
  ['https://nhs.uk', 'website'],
  ['https://example.test/a', undefined],
  ['https://www.nhs.uk.example.test/', undefined],
  ['https://www.nhs.uk@example.test', undefined],
  ['http://www.nhs.uk', undefined],
  ['//example.test', undefined],
  ['javascript:void(0)', undefined],
  ['tel:09098790000', undefined],
  ['tel:*21*123#', undefined],
  ['/unknown', undefined],
])('parseReplyLink("%s") has kind %s', (url, expectedKind) => {
  expect(parseReplyLink(url)?.kind).toBe(expectedKind);
});

it('lists a medicine’s own pages only when it is named', () => {
  const generalPages = ['leafletSearch', 'nhsMedicines', 'nhsSymptoms'];
  expect(listOfficialPages('Saxenda')).toEqual(generalPages);
  expect(listOfficialPages('Wegovy®')).toEqual(['nhsSemaglutide', ...generalPages]);
});
