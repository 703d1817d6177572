import { combineRecords } from '@/domain/records/combining';
import { noRecords, type Records } from '@/domain/records/records';
import { NOW, headache, spell } from '../support/samples';

const combined = (...diaries: Partial<Records>[]) =>
  combineRecords(...diaries.map((records) => ({ ...noRecords(), ...records })));

const EARLIER = '2027-03-10T20:00:00+13:00';

test.each([
  [NOW, EARLIER, 'copy'],
  [NOW, undefined, 'copy'],
  [EARLIER, NOW, 'device'],
  [NOW, NOW, 'device'],
  [undefined, undefined, 'device'],
] as const)(
  'of a copy changed at %s and a device’s record changed at %s, the %s’s stays whole',
  (a, b, kept) => {
    const records = {
      copy: headache(NOW, { updatedAt: a, severity: 2 }),
      device: headache(NOW, { updatedAt: b }),
    };
    expect(combined({ episodes: [records.copy] }, { episodes: [records.device] }).episodes).toEqual([
      records[kept],
    ]);
  },
);

test("a date's answers are joined one by one, and the later log's win", () => {
  const date = '2027-03-10';
  const { dailyLogs } = combined(
    { dailyLogs: [{ date, stress: 1, dizziness: undefined, earLeft: { ringing: 1 }, updatedAt: NOW }] },
    {
      dailyLogs: [{ date, stress: 3, dizziness: 2, earLeft: { ringing: 4, hearing: 2 }, updatedAt: EARLIER }],
    },
  );
  expect(dailyLogs).toEqual([
    { date, stress: 1, dizziness: 2, earLeft: { ringing: 1, hearing: 2 }, updatedAt: NOW },
  ]);
});

test('of two running spells the one that started later goes on, whichever diary holds it', () => {
  const [old, recent] = [{ episodes: [spell(EARLIER)] }, { episodes: [spell(NOW)] }];
  const stopped = expect.objectContaining({ startedAt: EARLIER, endUnknown: true });
  expect(combined(old, recent).episodes).toEqual([stopped, spell(NOW)]);
  expect(combined(recent, old).episodes).toEqual([spell(NOW), stopped]);
});
