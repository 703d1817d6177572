import { begunEarlier, spellGroups, type SpellGroup } from '@/domain/counts/attacks';
import { durationFigures } from '@/domain/counts/durations';
import { worstEar } from '@/domain/counts/ears';
import { durationSec, isRunning, startDate } from '@/domain/logging/episodes';
import { isRescueDose } from '@/domain/medicines/rescue';
import { EARS, type Episode } from '@/domain/records/records';
import { chipLabel } from '@/wording/chips';
import { formatDurationInUnits, formatTime } from '@/wording/formats';
import { isolate } from '@/wording/isolate';
import { EAR_WORDS, SEVERITY_WORDS } from '@/wording/labels';
import { MEDICINE_REPORT_WORDS } from '@/wording/medicineReport';
import { REPORT_WORDS } from '@/wording/reports';
import {
  BAND_WORDS,
  VERTIGO_REPORT_WORDS as WORDS,
  describeCluster,
  earDigits,
} from '@/wording/vertigoReport';
import { dosesCell } from './medicineTables';
import { centered, column, withoutBlankColumns, type ReportSource, type ReportTable } from './report';
import { reportDate, reportMoment } from './reportDates';
import { chipCounts, listCounts, severityCounts } from './summaryFacts';

function describeLength(spell: Episode): string {
  const seconds = durationSec(spell);
  if (seconds !== undefined) return formatDurationInUnits(seconds);
  return isRunning(spell) ? WORDS.running : BAND_WORDS.notTimed;
}

const spellCells = (spell: Episode, source: ReportSource): string[] => [
  reportMoment({ at: spell.startedAt, timeUnknown: spell.timeUnknown }, source),
  describeLength(spell),
  spell.severity === undefined ? '' : SEVERITY_WORDS[spell.severity],
];

function clusterCells(spells: SpellGroup, source: ReportSource): string[] {
  const times = spells.flatMap(({ startedAt, timeUnknown }) =>
    timeUnknown ? [] : formatTime(startedAt, source.conventions),
  );
  const between = [...new Set([times[0], times.at(-1)])].join('–');
  const rated = spells.filter(({ severity }) => severity !== undefined);
  return [
    `${reportDate(startDate(spells[0]), source)}\n${between}`.trim(),
    describeCluster(spells.length, durationFigures(spells)),
    listCounts(severityCounts(rated), '\n'),
  ];
}

/** A row for each spell, or for a date's cluster of short ones. */
export function spellTable(source: ReportSource): ReportTable {
  const { days, records } = source;
  const groups = spellGroups(days);
  const doses = records.doses.filter((dose) => dose.episodeId && isRescueDose(dose, records.medications));
  const dosesOf = new Map(doses.map(({ episodeId }) => [episodeId, [] as typeof doses]));
  for (const dose of doses) dosesOf.get(dose.episodeId)?.push(dose);

  function row(spells: SpellGroup): string[] {
    const alone = spells.length === 1;
    const chips = (list: 'symptoms' | 'triggers'): string => {
      const keys = spells.flatMap((spell) => spell[list]);
      return alone ? keys.map((key) => isolate(chipLabel(key))).join(', ') : chipCounts(keys);
    };
    const triggers = chips('triggers');
    return [
      ...(alone ? spellCells(spells[0], source) : clusterCells(spells, source)),
      [chips('symptoms'), triggers && WORDS.triggers(triggers)].filter(Boolean).join('\n'),
      ...EARS.map((side) => earDigits(worstEar(spells.map((spell) => spell[side])))),
      dosesCell(
        spells.flatMap(({ id }) => dosesOf.get(id) ?? []),
        records.medications,
      ),
    ];
  }

  const anyEar = groups.flat().some((spell) => EARS.some((side) => earDigits(spell[side])));
  const anyCluster = groups.some(({ length }) => length > 1);
  const keys = [
    anyEar && `${WORDS.earsKey} ${WORDS.unansweredKey}`,
    anyCluster && WORDS.clusterKey,
    anyCluster && anyEar && WORDS.clusterEarsKey,
    begunEarlier(days, 'vertigo').length > 0 && WORDS.earlierKey,
  ];
  return withoutBlankColumns({
    title: WORDS.spells,
    look: 'grid',
    columns: [
      column(WORDS.start, 66),
      column(REPORT_WORDS.duration, 66),
      column(REPORT_WORDS.severity, 56),
      column(WORDS.symptomsAndTriggers, 170),
      ...EARS.map((side) => centered(EAR_WORDS[side], 48)),
      column(MEDICINE_REPORT_WORDS.withEffect, 96),
    ],
    rows: groups.map(row),
    key: keys.filter(Boolean).join(' '),
  });
}
