import { combineRecords } from '@/domain/combining';
import { noRecords, type Records } from '@/domain/records';
import { NOW, headache, spell } from '../support/samples';

const combined = (...diaries: Partial<Records>[]) =>
  combineRecords(...diaries.map((records) => ({ ...noRecords(), ...records })));

test('of two records with one id, the later stays as it is', () => {
  const later = headache(NOW, { severity: undefined });
  expect(combined({ episodes: [headache(NOW, { severity: 2 })] }, { episodes: [later] }).episodes).toEqual([
    later,
  ]);
});

test("a date's answers are joined", () => {
  const date = '2027-03-10';
  const { dailyLogs } = combined(
    { dailyLogs: [{ date, stress: 1, dizziness: 2 }] },
    { dailyLogs: [{ date, stress: 3, dizziness: undefined }] },
  );
  expect(dailyLogs).toEqual([{ date, stress: 3, dizziness: 2 }]);
});

test('only the later of two running spells goes on', () => {
  const { episodes } = combined(
    { episodes: [spell('2027-03-09T10:00:00+01:00')] },
    { episodes: [spell(NOW)] },
  );
  expect(episodes).toEqual([expect.objectContaining({ endUnknown: true }), spell(NOW)]);
});
