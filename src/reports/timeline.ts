import { episodesStartedOn, type Day } from '@/domain/counts/days';
import { earLevel, earOn } from '@/domain/counts/ears';
import { durationSec } from '@/domain/logging/episodes';
import { EARS, type EarSide } from '@/domain/records/records';
import { formatDate, formatDurationInUnits } from '@/wording/formats';
import { EAR_WORDS } from '@/wording/labels';
import { BAND_WORDS, VERTIGO_REPORT_WORDS as WORDS } from '@/wording/vertigoReport';
import type { Drawing, DrawnLabel } from './drawing';
import type { ReportSource, ReportTable } from './report';

/** Lengths are on a logarithmic scale, and those beyond it stand at its ends. */
const [SHORTEST_SEC, LONGEST_SEC] = [3, 72 * 3600];
const GRID_SEC = [10, 60, 20 * 60, 4 * 3600, 24 * 3600];
const HIGHEST_LEVEL = 4;

/** In font sizes. */
const SIZES = { labels: 5.6, lengths: 7.6, untimed: 1.3, ear: 2.6, dates: 1.4, dateLabel: 5.5, dot: 0.22 };

const path = (strings: TemplateStringsArray, ...values: number[]): string =>
  String.raw(strings, ...values.map((value) => Math.round(value * 10) / 10));

function draw(
  { days, conventions }: ReportSource,
  ears: readonly EarSide[],
  width: number,
  font: number,
): Drawing {
  const left = SIZES.labels * font;
  const step = (width - left) / days.length;
  const dot = SIZES.dot * font;
  const paths = { grid: '', free: '', affected: '' };
  const labels: DrawnLabel[] = [];
  const name = (text: string, y: number): void =>
    void labels.push({ text, x: left - font / 2, y: y + font * 0.35, anchor: 'end' });
  const rule = (y: number): void => void (paths.grid += path`M${left} ${y}H${width}`);

  function yOf(seconds: number): number {
    const within = Math.min(LONGEST_SEC, Math.max(SHORTEST_SEC, seconds));
    return (
      dot + SIZES.lengths * font * (Math.log(LONGEST_SEC / within) / Math.log(LONGEST_SEC / SHORTEST_SEC))
    );
  }
  const untimedY = (SIZES.lengths + SIZES.untimed / 2) * font;
  const floorOf = (lane: number): number => (SIZES.lengths + SIZES.untimed + (lane + 1) * SIZES.ear) * font;
  const bottom = floorOf(ears.length - 1);

  function drawDay(day: Day, index: number): void {
    const x = left + index * step;
    episodesStartedOn([day], 'vertigo').forEach((spell, place, spells) => {
      const seconds = durationSec(spell);
      const [cx, cy] = [
        x + (step * (place + 0.5)) / spells.length,
        seconds === undefined ? untimedY : yOf(seconds),
      ];
      paths.affected += path`M${cx - dot} ${cy}a${dot} ${dot} 0 1 0 ${2 * dot} 0a${dot} ${dot} 0 1 0 ${-2 * dot} 0z`;
    });
    ears.forEach((side, lane) => {
      const level = earLevel(earOn(day, side));
      if (level === undefined) return;
      const tall = (SIZES.ear * font * 0.85 * (level || 0.5)) / HIGHEST_LEVEL;
      const wide = Math.max(0.2, step * 0.8);
      paths[level ? 'affected' : 'free'] +=
        path`M${x + step * 0.1} ${floorOf(lane)}v${-tall}h${wide}v${tall}z`;
    });
  }

  for (const seconds of GRID_SEC) {
    rule(yOf(seconds));
    name(formatDurationInUnits(seconds), yOf(seconds));
  }
  name(BAND_WORDS.notTimed, untimedY);
  rule(floorOf(-1));
  ears.forEach((side, lane) => {
    rule(floorOf(lane));
    name(EAR_WORDS[side], floorOf(lane) - (SIZES.ear * font) / 2);
  });
  const labelDays = Math.ceil((SIZES.dateLabel * font) / step);
  const every = labelDays > 3 ? Math.ceil(labelDays / 7) * 7 : labelDays;
  days.forEach((day, index) => {
    drawDay(day, index);
    const x = left + index * step;
    if (index % every !== 0) return;
    paths.grid += path`M${x} 0V${bottom + font}`;
    if (x + SIZES.dateLabel * font * 0.7 <= width)
      labels.push({
        text: formatDate(day.date, conventions),
        x: x + dot,
        y: bottom + font * 1.1,
        anchor: 'start',
      });
  });
  return { height: bottom + SIZES.dates * font, paths, labels };
}

/** Each spell by its date and length, above each ear's daily level. There is none with nothing to draw. */
export function timeline(source: ReportSource): ReportTable[] {
  const { days } = source;
  const anyEar = days.some((day) => EARS.some((side) => earLevel(earOn(day, side)) !== undefined));
  const spells = episodesStartedOn(days, 'vertigo').length;
  if (!anyEar && spells === 0) return [];
  return [
    {
      title: anyEar ? WORDS.timelineWithEars : WORDS.timeline,
      look: 'facts',
      columns: [],
      rows: [],
      chart: {
        share: 1,
        spoken: WORDS.timelineSpoken(spells),
        draw: (width, font) => draw(source, anyEar ? EARS : [], width, font),
      },
      key: anyEar ? WORDS.timelineWithEarsKey : WORDS.timelineKey,
    },
  ];
}
