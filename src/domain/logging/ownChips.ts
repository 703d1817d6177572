import { change, type Edit } from '@/domain/records/edits';
import type { DailyLog, Records } from '@/domain/records/records';
import type { CustomChipList } from '@/domain/records/settings';

/** The settings that hold words of the user's own. */
export type OwnList = CustomChipList | 'customFactors';

export const MOST_FACTORS = 8;

/** Answers are stored under a factor's name, and these few names mean something else in a stored record. */
export const canNameAFactor = (name: string): boolean =>
  !(name in {}) && !['prototype', 'updatedAt'].includes(name);

const EPISODE_LISTS = {
  customSymptoms: 'symptoms',
  customTriggers: 'triggers',
  customPainSites: 'painSites',
} as const;

export const renamedIn = (chips: readonly string[], from: string, to: string): string[] => [
  ...new Set(chips.map((chip) => (chip === from ? to : chip))),
];

function withFactorRenamed(log: DailyLog, from: string, to: string): DailyLog {
  const { [from]: answer, ...others } = log.factors ?? {};
  return { ...log, factors: { ...others, [to]: others[to] || answer } };
}

/** The edits that rename a chip or a factor in every record that has it. */
export function renaming(records: Records, list: OwnList, from: string, to: string): Edit[] {
  if (list === 'customFactors')
    return records.dailyLogs
      .filter(({ factors }) => factors?.[from] !== undefined)
      .map((log) => change('dailyLogs', log, (current) => withFactorRenamed(current, from, to)));
  if (list === 'customSigns')
    return records.warningSigns
      .filter(({ signs }) => signs.includes(from))
      .map((sign) =>
        change('warningSigns', sign, (current) => ({
          ...current,
          signs: renamedIn(current.signs, from, to),
        })),
      );
  const field = EPISODE_LISTS[list];
  return records.episodes
    .filter((episode) => episode[field].includes(from))
    .map((episode) =>
      change('episodes', episode, (current) => ({
        ...current,
        [field]: renamedIn(current[field], from, to),
      })),
    );
}

/** The most used first. Those that were used equally often keep their order. */
export function byUse(chips: readonly string[], uses: readonly string[]): string[] {
  const count = (chip: string): number => uses.filter((used) => used === chip).length;
  return [...chips].sort((a, b) => count(b) - count(a));
}
