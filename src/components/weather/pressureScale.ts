import { highestOf, lowestOf } from '@/domain/weather/drops';
import type { Hour } from '@/domain/weather/forecast';
import { pressureIn, type PressureUnit } from '@/domain/weather/units';

export interface Frame {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface PressureScale {
  x(instant: number): number;
  y(hpa: number): number;
  /** Round values for the axis, lowest first. */
  levels: { y: number; label: string }[];
  /** An SVG path through these points. */
  line(hours: readonly Hour[]): string;
  /** The same, closed along the bottom. */
  area(hours: readonly Hour[]): string;
}

/** So that a calm day does not fill the height and look like a storm. */
const LEAST_SPAN_HPA = 6;
/** The steps that an axis may take, and the decimals that they need. */
const AXES: Record<PressureUnit, { steps: number[]; decimals: number }> = {
  hPa: { steps: [2, 4, 5, 10, 20, 50], decimals: 0 },
  inHg: { steps: [0.1, 0.2, 0.5, 1, 2], decimals: 1 },
  mmHg: { steps: [2, 4, 5, 10, 20, 50], decimals: 0 },
};
const MOST_STEPS = 4;

/** `last` is the instant at the right edge, for a series that ends before that. */
export function pressureScale(
  hours: readonly Hour[],
  { left, right, top, bottom }: Frame,
  unit: PressureUnit,
  last = hours.at(-1)?.at ?? 0,
): PressureScale {
  const [lowest, highest] = [lowestOf(hours).pressureHpa, highestOf(hours).pressureHpa];
  const margin = Math.max(0, LEAST_SPAN_HPA - (highest - lowest)) / 2;
  const [low, high] = [pressureIn(unit, lowest - margin), pressureIn(unit, highest + margin)];
  const { steps, decimals } = AXES[unit];
  const step = steps.find((size) => Math.ceil(high / size) - Math.floor(low / size) <= MOST_STEPS) ?? 100;
  // These two are counted in steps.
  const [floor, ceiling] = [Math.floor(low / step), Math.ceil(high / step)];
  const first = hours[0]?.at ?? 0;

  const heightOf = (level: number): number => bottom - ((bottom - top) * (level - floor)) / (ceiling - floor);
  const x = (instant: number): number => left + ((right - left) * (instant - first)) / (last - first || 1);
  const y = (hpa: number): number => heightOf(pressureIn(unit, hpa) / step);
  const line = (points: readonly Hour[]): string =>
    `M${points.map(({ at, pressureHpa }) => `${x(at).toFixed(1)} ${y(pressureHpa).toFixed(1)}`).join('L')}`;
  return {
    x,
    y,
    line,
    area: (points) => `${line(points)}V${bottom}H${x(points[0]?.at ?? first)}Z`,
    levels: Array.from({ length: ceiling - floor + 1 }, (_, index) => ({
      y: heightOf(floor + index),
      label: ((floor + index) * step).toFixed(decimals),
    })),
  };
}
