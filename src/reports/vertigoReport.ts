import { lastSpell, spellDays } from '@/domain/counts/attacks';
import { countDays, episodesStartedOn } from '@/domain/counts/days';
import { durationBands } from '@/domain/counts/durations';
import { earDays, earLevel, levelShare } from '@/domain/counts/ears';
import { shareOf } from '@/domain/counts/shares';
import { startDate } from '@/domain/logging/episodes';
import { EARS, EAR_SYMPTOMS, type Episode } from '@/domain/records/records';
import type { ChipKey } from '@/wording/chips';
import { formatDate } from '@/wording/formats';
import { EAR_SYMPTOM_WORDS, EAR_WORDS } from '@/wording/labels';
import { REPORT_WORDS } from '@/wording/reports';
import { NOT_RECORDED } from '@/wording/summaries';
import {
  BAND_WORDS,
  VERTIGO_REPORT_WORDS as WORDS,
  describeEarShare,
  describeNoted,
} from '@/wording/vertigoReport';
import { medicineTables } from './medicineTables';
import { ratingTable } from './ratingTable';
import {
  centered,
  column,
  factsTable,
  figuresTable,
  type Fact,
  type ReportParts,
  type ReportSource,
  type ReportTable,
} from './report';
import { spellTable } from './spellTable';
import { dayFigures, episodeFacts, lostDayFacts, notedFacts } from './summaryFacts';
import { timeline } from './timeline';
import { trendTable } from './trendChart';
import { vertigoWindows } from './windowTables';

function earTable({ days }: ReportSource, spells: readonly Episode[]): ReportTable {
  const ears = EARS.map((side) => ({
    side,
    symptoms: EAR_SYMPTOMS.map((symptom) => earDays(days, side, symptom)),
    inSpells: levelShare(spells.map((spell) => earLevel(spell[side]))),
  }));
  if (ears.every(({ symptoms }) => symptoms.every(({ of }) => of === 0)))
    return factsTable('', [[WORDS.ears, NOT_RECORDED]]);
  return {
    title: '',
    look: 'grid',
    columns: [
      column(WORDS.ears, 0.45),
      ...EAR_SYMPTOMS.map((symptom) => column(EAR_SYMPTOM_WORDS[symptom], 1.15)),
      column(WORDS.earsInSpells, 0.85),
    ],
    rows: ears.map(({ side, symptoms, inSpells: { count, of } }) => [
      EAR_WORDS[side],
      ...symptoms.map((share) => describeEarShare(share, 'day')),
      describeEarShare({ count, of }, 'spell'),
    ]),
  };
}

function spellFacts({ records, range, conventions }: ReportSource, spells: readonly Episode[]): Fact[] {
  const last = lastSpell(records.episodes, range.to);
  const noted = (chip: ChipKey): string =>
    describeNoted(shareOf(spells, ({ symptoms }) => symptoms.includes(chip)));
  return [
    [WORDS.lastSpell, last ? formatDate(startDate(last), conventions, { year: true }) : WORDS.noSpell],
    [WORDS.falls, spells.length > 0 ? noted('Fell') : undefined],
    [WORDS.dropAttacks, spells.length > 0 ? noted('Drop attack') : undefined],
  ];
}

function bandTable(spells: readonly Episode[]): ReportTable {
  const bands = durationBands(spells);
  return {
    title: WORDS.byDuration,
    look: 'grid',
    columns: bands.map(({ band }) => centered(BAND_WORDS[band], Math.max(BAND_WORDS[band].length, 8))),
    rows: spells.length > 0 ? [bands.map(({ count }) => String(count))] : [],
  };
}

export function vertigoReport(source: ReportSource): ReportParts {
  const counts = countDays(source.days, source.today);
  const spells = episodesStartedOn(source.days, 'vertigo');
  const withSpell = spellDays(source.days);
  return {
    front: [
      figuresTable(
        REPORT_WORDS.summary,
        dayFigures(counts, 'vertigo', [
          [WORDS.spellDays, withSpell],
          [WORDS.dizzinessOnlyDays, counts.vertigo.affected - withSpell],
        ]),
      ),
      trendTable('vertigo', source, [
        ...spellFacts(source, spells),
        ...lostDayFacts(counts),
        ...episodeFacts('vertigo', source),
      ]),
      ...timeline(source),
      earTable(source, spells),
      ...medicineTables('vertigo', source),
    ],
    lists: [bandTable(spells), factsTable(REPORT_WORDS.noted, notedFacts('vertigo', source))],
    details: [vertigoWindows(source), spellTable(source), ratingTable(source)],
  };
}
