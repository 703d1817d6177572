import { TODAY } from '@/__tests__/support/reportSamples';
import type { Kind, Records } from '@/domain/records/records';
import { formatDurationInUnits } from '@/wording/formats';
import { between, count, naive, plus, outOf, seconds, started, twelveWeeks } from './naiveCounts';

const LEVELS = ['none', 'slight', 'moderate', 'strong', 'extreme'];
const THRESHOLDS = { simpleAnalgesic: 15, triptan: 10, combination: 10, ergot: 10, opioid: 10 };

const written = (date: string) =>
  new Date(date)
    .toLocaleDateString('en-GB', { day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC' })
    .replace('Sept', 'Sep');

/** Every run of text with a figure in it that page 1 of a twelve-week report must hold. */
export function pageOneFigures(records: Records, kind: Kind): string[] {
  const { log, covers, covering, affected, recorded, dosesOn, medicineOf, rescueDays, share, first } =
    naive(records);
  const { dates, episodes } = twelveWeeks(records, kind, TODAY);
  const [bad, known] = share(dates, kind);
  const labelled = (own: string[]) =>
    own.some((date) => covering(date, 'headache').some(({ headacheType }) => headacheType));
  const migraine = (own: string[]) =>
    count(own, (date) => covering(date, 'headache').some(({ headacheType }) => headacheType === 'migraine'));
  const withSpell = count(dates, (date) => covering(date, 'vertigo').length);
  const ofThose =
    kind === 'vertigo' ? [withSpell, bad - withSpell] : labelled(dates) ? [migraine(dates)] : [];

  function months() {
    return [...new Set(dates.map((date) => date.slice(0, 7)))].map((month) => {
      const [some, all] = share(
        dates.filter((date) => date.startsWith(month)),
        kind,
      );
      const length = count(between(`${month}-01`, plus(`${month}-01`, 30)), (date) => date.startsWith(month));
      const name = written(`${month}-01`).split(' ')[1];
      return all > 0 ? `${name} ${some}${all * 3 < length * 2 ? '?' : ''}` : name;
    });
  }

  function lostDays() {
    return Object.entries({ inBed: 'in bed', offWork: 'off work', noDriving: 'not driving' }).map(
      ([field, words]) => {
        const answers = dates.flatMap((date) => log(date)?.[field as 'inBed'] ?? []);
        return `Days ${words} ${answers.length ? `${count(answers, Boolean)} of ${answers.length} answered` : 'Not recorded'}`;
      },
    );
  }

  function ofEpisodes() {
    if (episodes.length === 0) return [];
    const other = kind === 'vertigo' ? 'headache' : 'vertigo';
    const [both, asked] = [affected, recorded].map((test) =>
      count(episodes, (episode) => dates.some((date) => covers(episode, date) && test(date, other))),
    );
    const lengths = episodes.flatMap((episode) => seconds(episode) ?? []).sort((a, b) => a - b);
    const middle = (lengths[(lengths.length - 1) >> 1] + lengths[lengths.length >> 1]) / 2;
    const [median, least, most] = [Math.round(middle), lengths[0], lengths.at(-1)!].map(
      (length) => length && formatDurationInUnits(length),
    );
    const timed = `${median} (${lengths.length} of ${episodes.length} timed)`;
    const spread = least === most ? timed : `Median ${timed} Range ${least} to ${most}`;
    const unknown = episodes.length > asked ? `, ${episodes.length - asked} more unknown` : '';
    return [
      `On a ${other} day ${asked ? outOf(both, asked, kind === 'vertigo' ? 'spell' : 'headache') + unknown : 'Not recorded'}`,
      `Duration ${lengths.length ? spread : 'None timed'}`,
    ];
  }

  function medicines() {
    return records.medications.flatMap(
      ({ id, name, strength, isPreventive, preventiveStart: start, preventiveEnd: stop }) => {
        if (!isPreventive) {
          const doses = dates.flatMap(dosesOn).filter(({ medicationId }) => medicationId === id);
          const effects = ['good', 'partial', 'none', undefined].map((answer) =>
            count(doses, ({ effect }) => effect === answer),
          );
          const days = new Set(doses.map(({ takenAt }) => takenAt.slice(0, 10))).size;
          return doses.length
            ? [name, doses[0].strength ?? [], days, doses.length, effects].flat().join(' ')
            : [];
        }
        const sides = [
          [-90, -60, -30],
          [0, 30, 60],
        ].map((offsets) => {
          const windows = offsets.map((offset) => {
            const [from, to] = [plus(start!, offset), plus(start!, offset + 29)];
            const [some, all] = share(between(from, to), kind);
            return {
              some,
              all,
              kept: all > 0 && to < TODAY && to <= (stop ?? to) && from >= plus(first, -10),
            };
          });
          if (windows.every(({ all }) => all === 0)) return 'No days recorded';
          const kept = windows.filter((window) => window.kept);
          const mean = Math.round((10 * kept.reduce((sum, { some }) => sum + some, 0)) / kept.length) / 10;
          const cells = windows.map(({ some, all, kept: counts }) =>
            counts ? `${some} of ${all}${all < 20 ? '*' : ''}` : `(${some} of ${all})`,
          );
          return `${cells.join(' · ')} ${kept.length ? `Average ${mean} per 30 days` : 'No average'}`;
        });
        const course = stop ? `From ${written(start!)} to ${written(stop)}` : `Since ${written(start!)}`;
        return [name, strength ?? [], course, sides].flat().join(' ');
      },
    );
  }

  function vertigo() {
    const last = records.episodes
      .filter((episode) => episode.kind === kind)
      .map(started)
      .sort()
      .at(-1);
    const noted = Object.entries({ Falls: 'Fell', 'Drop attacks': 'Drop attack' }).map(([label, chip]) => {
      const some = count(episodes, ({ symptoms }) => symptoms.includes(chip));
      return `${label} ${some ? `In ${outOf(some, episodes.length, 'spell')}` : 'None noted'}`;
    });
    const highest = (levels: (number | undefined)[]) => Math.max(-1, ...levels.map((level) => level ?? -1));
    const ears = (['earLeft', 'earRight'] as const).map((side) => {
      const cells = (['ringing', 'hearing', 'fullness'] as const).map((symptom) => {
        const levels = dates
          .map((date) =>
            highest([log(date), ...covering(date, kind)].map((record) => record?.[side]?.[symptom])),
          )
          .filter((level) => level >= 0);
        const upTo = highest(levels) > 0 ? `, up to ${LEVELS[highest(levels)]}` : '';
        return levels.length ? outOf(count(levels, Boolean), levels.length, 'day') + upTo : 'Not recorded';
      });
      const spells = episodes
        .map((spell) => highest(Object.values(spell[side] ?? {})))
        .filter((level) => level >= 0);
      const inSpells = spells.length ? outOf(count(spells, Boolean), spells.length, 'spell') : 'Not recorded';
      return [side === 'earLeft' ? 'Left ear' : 'Right ear', ...cells, inSpells].join(' ');
    });
    return [
      `Last spell ${last ? written(last) : 'None recorded'}`,
      ...(episodes.length ? noted : []),
      ...(/\d/.test(ears.join()) ? ears : ['Ears Not recorded']),
    ];
  }

  function headache() {
    const took = (own: string[], types: string[]) =>
      count(own, (date) =>
        dosesOn(date).some(({ medicationId }) => types.includes(medicineOf(medicationId).type)),
      );
    const types = Object.entries(THRESHOLDS).filter(([type]) => took(dates, [type]));
    const marked = (days: number, threshold: number) => `${days}${days >= threshold ? ' *' : ''}`;
    const windows = [0, 30, 60].flatMap((back) => {
      const own = dates.filter((date) => date <= plus(TODAY, -back) && date > plus(TODAY, -back - 30));
      if (own.length === 0) return [];
      const used = types.map(([type]) => type).filter((type) => took(own, [type]));
      return [
        written(own.at(-1)!),
        own.length < 30 ? `(${own.length} days)` : [],
        share(own, kind).join(' of '),
        labelled(dates) ? migraine(own) : [],
        rescueDays(own),
        types.map(([type, threshold]) => marked(took(own, [type]), threshold)),
        types.length > 1 ? (used.length === 1 ? '–' : marked(took(own, used), 10)) : [],
      ]
        .flat()
        .join(' ');
    });
    const periods = dates
      .filter(
        (date) =>
          log(date)?.menstruation &&
          !between(plus(date, -10), plus(date, -1)).some((day) => log(day)?.menstruation),
      )
      .map((date) => share(between(plus(date, -2), plus(date, 2)), kind))
      .filter(([, all]) => all);
    const impacts = Object.entries({ mild: 'Mild', half: 'Half', lyingDown: 'Lying down' })
      .map(([level, word]) => `${word} ${count(dates, (date) => log(date)?.headacheLevel === level)}`)
      .filter((text) => !text.endsWith(' 0'));
    return [
      ...windows,
      ...(impacts.length ? [`Days by impact ${impacts.join(' · ')}`] : []),
      ...(periods.length
        ? [
            `A headache day in ${outOf(
              count(periods, ([some]) => some),
              periods.length,
              'period',
            )}`,
          ]
        : []),
    ];
  }

  return [
    `${written(TODAY)} (${dates.length} days)`,
    [
      'Rescue medicine days',
      `${bad} of ${known}`,
      ...ofThose,
      known - bad,
      dates.length - known,
      episodes.length,
      rescueDays(dates),
    ].join(' '),
    ...months(),
    ...lostDays(),
    ...ofEpisodes(),
    ...medicines(),
    ...(kind === 'vertigo' ? vertigo() : headache()),
  ];
}
