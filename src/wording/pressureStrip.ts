import { dropsAmong, type Drop } from '@/domain/weather/drops';
import { NEAR_HOURS, hoursFrom, trendOf, type Forecast, type PressureTrend } from '@/domain/weather/forecast';
import { formatPressure } from './units';
import { PRESSURE_TREND_WORDS, SAMPLE_FORECAST, clockAt, endWords, type Local } from './weather';

export interface StripWords {
  title: string;
  /** Where pressure is heading. A drop in the next 24 h counts for more than the next hours' trend. */
  outlook?: { kind: PressureTrend | 'drop'; text: string };
  /** One short line, with room for two facts. */
  detail: string;
  /** All of the facts. */
  spoken: string;
}

interface Shown {
  forecast: Forecast;
  place: string;
  now: number;
  /** Given when it is worth pointing out. */
  age?: string;
}

const whenWords = ({ start, end }: Drop, now: number, local: Local): string =>
  start > now ? `from ${clockAt(start, local)}` : `until ${clockAt(end, local)}`;

export function stripWords({ forecast, place, now, age }: Shown, local: Local): StripWords {
  const hours = hoursFrom(forecast.points, now, NEAR_HOURS);
  const title = formatPressure(hours[0]?.pressureHpa ?? NaN, local.units);
  const trend = trendOf(hours);
  const [drop] = dropsAmong(hours, forecast.points);
  const [amount, when] = drop ? [formatPressure(drop.fallHpa, local.units), whenWords(drop, now, local)] : [];
  const fall = drop && `${amount} fall ${when}`;
  const end = hours.length <= NEAR_HOURS ? endWords(hours.length - 1) : undefined;
  const span = `next ${NEAR_HOURS} h`;

  function detail(): (string | undefined)[] {
    // A small phone has no room for the word "fall" here, and the outlook says it.
    if (forecast.sample) return [SAMPLE_FORECAST, end ?? age ?? (drop ? `${amount} ${when}` : span)];
    if (end) return [`Forecast ${end}`, age ?? fall];
    if (age) return [fall ?? 'Forecast', age];
    return fall ? [fall, place] : [place, span];
  }
  const facts = [fall, forecast.sample ? SAMPLE_FORECAST : place, end ?? span, age];
  return {
    title,
    outlook: drop
      ? { kind: 'drop', text: drop.start > now ? 'Fall ahead' : PRESSURE_TREND_WORDS.falling.label }
      : { kind: trend, text: PRESSURE_TREND_WORDS[trend].label },
    detail: detail().filter(Boolean).join(' · '),
    spoken: `Air pressure ${title}, ${PRESSURE_TREND_WORDS[trend].inSentence} now. ${facts.filter(Boolean).join(', ')}`,
  };
}
