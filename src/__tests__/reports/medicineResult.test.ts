import type { MedicineResult } from '@/domain/medicines/ranking';
import { describeResult } from '@/wording/summaries';

const described = (count: number, of: number, unrated: number) =>
  describeResult({ good: { count, of }, unrated } as MedicineResult);

test('a medicine whose doses were never rated is not described as having failed', () => {
  expect(described(0, 18, 18)).toBe('18 doses, none rated');
  expect(described(0, 18, 17)).toBe('good after 0 of 18 doses, 17 not rated');
});
