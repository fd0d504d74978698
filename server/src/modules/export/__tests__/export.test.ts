import { expect, it, vi } from 'vitest';
import { createTestServer } from '../../../__tests__/harness';
import { createSampleRecord } from '../../../__tests__/sampleRecords';
import { readRecordPages } from '../pageReaders';

const server = await createTestServer();

const requestExport = (user, format) =>
  server.app.inject({
    url: `/account/export.${format}`,
    headers: { authorization: `Bearer ${user.token}` },
  });

async function createUserWithDrinks(drinkCount) {
  const user = await server.createActiveUser();
  const records = Array.from({ length: drinkCount }, () => createSampleRecord('waterEntry'));
  for (let index = 0; index < drinkCount; index += 200)
    await user.pushRecords('waterEntry', records.slice(index, index + 200));
  return { user, records };
}

it('writes doses and weights as CSV in which no cell is a formula', async () => {
  const user = await server.createActiveUser();
  await user.pushRecords('doseEntry', [
    createSampleRecord('doseEntry'),
    createSampleRecord('doseEntry', { drugName: '=SUM(1,2)', status: 'taken', note: '+1' }),
  ]);
  await user.pushRecords('weightReading', [
    createSampleRecord('weightReading'),
    createSampleRecord('weightReading', { hasTime: true, correctedValue: null }),
    createSampleRecord('weightReading', { kind: 'waist', unit: 'cm' }),
  ]);
  const response = await requestExport(user, 'csv');
  expect(response.headers['content-type']).toBe('text/csv; charset=utf-8');
  expect(response.body.split('\r\n')).toEqual([
    'date,type,value,unit,medication,status,site,note',
    '2027-06-10T00:30:00+01:00,dose,0.25,mg,Wegovy,skipped,armLeft,',
    `2027-06-10T00:30:00+01:00,dose,0.25,mg,"'=SUM(1,2)",taken,armLeft,"'+1"`,
    '2027-06-09,weight,88.45,kg,,,,',
    '2027-06-09T20:00:00-03:30,weight,88.9042,kg,,,,',
    '',
  ]);
});

it('streams every row of tables that span several pages', async () => {
  const { user, records } = await createUserWithDrinks(1200);
  await server.queryRows(
    `insert into tombstones (user_id, id, revision, updated_at, entity)
     select $1, gen_random_uuid(), revision, now(), 'workout' from generate_series(2001, 4000) as revision`,
    user.id,
  );
  const response = await requestExport(user, 'json');
  expect(response.headers['transfer-encoding']).toBe('chunked');
  expect(response.json().waterEntries).toEqual(records);
  expect(response.json().tombstones).toHaveLength(2000);
});

it('exports a record once when it is edited between two pages', async () => {
  const { user, records } = await createUserWithDrinks(1200);
  let recordCount = 0;
  for await (const page of readRecordPages(server.database, user.id, 'waterEntry')) {
    recordCount += page.length;
    await user.pushRecords('waterEntry', [{ ...records[0], updatedAt: 2000 }]);
  }
  expect(recordCount).toBe(1200);
});

it('aborts the response when a query fails, instead of ending a partial file', async () => {
  const user = await server.createActiveUser();
  const pool = server.database.$client;
  const runQuery = pool.query.bind(pool);
  const spy = vi
    .spyOn(pool, 'query')
    .mockImplementation((query, ...rest) =>
      query.name === 'read_record_page_weightReading'
        ? Promise.reject(new Error('lost 92.4 kg'))
        : runQuery(query, ...rest),
    );
  await expect(requestExport(user, 'csv')).rejects.toThrow();
  spy.mockRestore();
  expect(server.logLines.join()).not.toContain('92.4 kg');
});
