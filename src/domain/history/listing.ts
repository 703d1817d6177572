import { holdsEntries, type ShownDay } from '@/domain/access/shownDays';

/**
 * Turns days in order into a list: newest first, and without empty days. Each attack is listed once, on its first
 * date, and takes along its doses of later dates.
 */
export function listedDays(days: readonly ShownDay[]): ShownDay[] {
  const homes = new Map<string | undefined, ShownDay>();
  const listed = days.map((day) => {
    const own: ShownDay = { ...day, episodes: day.episodes.filter(({ id }) => !homes.has(id)), doses: [] };
    for (const { id } of own.episodes) homes.set(id, own);
    for (const dose of day.doses) (homes.get(dose.episodeId) ?? own).doses.push(dose);
    return own;
  });
  return listed.filter(holdsEntries).reverse();
}

/** A dose under its attack is part of that entry. */
export function countListed(days: readonly ShownDay[]): number {
  return days.reduce((sum, { episodes, doses, warningSigns, log }) => {
    const attacks = new Set<string | undefined>(episodes.map(({ id }) => id));
    const alone = doses.filter(({ episodeId }) => !attacks.has(episodeId));
    return sum + episodes.length + alone.length + warningSigns.length + (log ? 1 : 0);
  }, 0);
}
