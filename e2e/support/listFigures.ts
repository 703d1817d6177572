import { TODAY } from '@/__tests__/support/reportSamples';
import type { Kind, Records } from '@/domain/records/records';
import { chipLabel } from '@/wording/chips';
import { count, naive, outOf, plus, seconds, started, twelveWeeks } from './naiveCounts';

const HOUR = 3600;
const BAND_STARTS = [0, 60, 300, 1200, 12 * HOUR, 24 * HOUR, 72 * HOUR];

const listed = (counts: [word: string, count: number][]) =>
  counts.flatMap(([word, some]) => (some ? `${word} ${some}` : [])).join(' · ');

const tallied = (chips: string[]) =>
  [...new Set(chips)].map((chip) => `${chipLabel(chip)} (${count(chips, (other) => other === chip)})`);

/** The counts of a twelve-week report that stand on page 1 where it has room, and else on page 2. */
export function listFigures(records: Records, kind: Kind): string[] {
  const { affected, covering, recorded } = naive(records);
  const { dates, episodes } = twelveWeeks(records, kind, TODAY);
  const signs = records.warningSigns.filter(({ at }) => dates.includes(at.slice(0, 10)));

  const followed = count(signs, ({ at }) => {
    const near = [at.slice(0, 10), plus(at.slice(0, 10), 1)];
    const byEpisode = records.episodes.some((episode) => {
      const wait = (Date.parse(episode.startedAt) - Date.parse(at)) / 1000;
      return (
        episode.kind === kind &&
        (episode.timeUnknown ? near.includes(started(episode)) : wait >= 0 && wait <= 24 * HOUR)
      );
    });
    return byEpisode || near.some((date) => affected(date, kind) && covering(date, kind).length === 0);
  });
  const afterSigns = dates.some((date) => recorded(date, kind))
    ? outOf(followed, signs.length, 'warning sign')
    : 'Not recorded';

  const severities = ['None', 'Mild', 'Moderate', 'Severe', 'Not rated'].map(
    (word, level): [string, number] => [word, count(episodes, ({ severity = 4 }) => severity === level)],
  );
  const types = Object.entries({
    migraine: 'Migraine',
    tension: 'Tension-type',
    cluster: 'Cluster',
    other: 'Other',
    none: 'Not labelled',
  }).map(([type, word]): [string, number] => [
    word,
    count(episodes, ({ headacheType = 'none' }) => headacheType === type),
  ]);
  const lengths = episodes.flatMap((episode) => seconds(episode) ?? []);
  const bands = BAND_STARTS.map((from, at) =>
    count(lengths, (length) => length >= from && length < (BAND_STARTS[at + 1] ?? Infinity)),
  );
  const ofKind =
    kind === 'vertigo'
      ? `Not timed ${bands.join(' ')} ${episodes.length - lengths.length}`
      : `own label ${listed(types)}`;

  return [
    ...(episodes.length > 0 ? [`Severity ${listed(severities)}`, ofKind] : []),
    ...(['painSites', 'symptoms', 'triggers'] as const).flatMap((list) =>
      tallied(episodes.flatMap((episode) => episode[list])),
    ),
    ...tallied(signs.flatMap((sign) => sign.signs)),
    ...(signs.length > 0 ? [`within 24 h ${afterSigns}`] : []),
  ];
}
