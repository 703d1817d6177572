import { startDate } from '@/domain/logging/episodes';
import { PERIODS, type Kind } from '@/domain/records/records';
import { DAY_MS, shiftDate } from '@/domain/time/dates';
import { dateOf, msBetween, wallTimeOf, type Timestamp } from '@/domain/time/timestamps';
import { dayStatus, type Day } from './days';
import { episodesInPeriod, periodSpan } from './periodMarks';
import { shareOf, type Share } from './shares';

/** By the most exact thing that the day holds: an episode's start, a marked period, or else only its date. */
function beginsWithinADay(day: Day, kind: Kind, sign: Timestamp): boolean {
  const from = wallTimeOf(sign);
  const lastDate = shiftDate(dateOf(sign), 1);
  const until = lastDate + from.slice(lastDate.length);
  const dateFits = day.date >= dateOf(sign) && day.date <= lastDate;
  const episodes = day.episodes.filter((episode) => episode.kind === kind);
  const marked = kind === 'headache' ? PERIODS.filter((period) => day.log?.headachePeriods?.[period]) : [];
  if (episodes.length + marked.length === 0) return dateFits && dayStatus(day, kind) === 'affected';
  return (
    episodes.some((episode) => {
      if (episode.timeUnknown) return dateFits && startDate(episode) === day.date;
      const wait = msBetween(sign, episode.startedAt);
      return wait >= 0 && wait <= DAY_MS;
    }) ||
    marked.some((period) => {
      const [start, end] = periodSpan(day.date, period);
      // A mark within an episode rates that episode, whose own start has been judged.
      return end > from && start <= until && episodesInPeriod(day, period, kind).length === 0;
    })
  );
}

/** Travel can put the next 24 hours on the date before a sign, or on the second after it. */
const [DAYS_BEFORE, DAYS_AFTER] = [1, 2];

/** Warning signs that the condition followed within 24 hours, out of all of them. `days` are consecutive. */
export function signsFollowedBy(days: readonly Day[], kind: Kind): Share {
  const signs = days.flatMap(({ warningSigns }, index) => warningSigns.map(({ at }) => ({ at, index })));
  return shareOf(signs, ({ at, index }) =>
    days
      .slice(Math.max(0, index - DAYS_BEFORE), index + DAYS_AFTER + 1)
      .some((day) => beginsWithinADay(day, kind, at)),
  );
}
