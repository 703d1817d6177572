import { highestOf, lowestOf } from '@/domain/weather/drops';
import type { Hour } from '@/domain/weather/forecast';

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
  levels: number[];
  /** An SVG path through these points. */
  line(hours: readonly Hour[]): string;
  /** The same, closed along the bottom. */
  area(hours: readonly Hour[]): string;
}

/** So that a calm day does not fill the height and look like a storm. */
const LEAST_SPAN_HPA = 6;
const STEPS_HPA = [2, 4, 5, 10, 20, 50];
const MOST_STEPS = 4;

export function pressureScale(hours: readonly Hour[], { left, right, top, bottom }: Frame): PressureScale {
  const [lowest, highest] = [lowestOf(hours).pressureHpa, highestOf(hours).pressureHpa];
  const margin = Math.max(0, LEAST_SPAN_HPA - (highest - lowest)) / 2;
  const [low, high] = [lowest - margin, highest + margin];
  const step = STEPS_HPA.find((size) => Math.ceil(high / size) - Math.floor(low / size) <= MOST_STEPS) ?? 100;
  const [floor, ceiling] = [Math.floor(low / step) * step, Math.ceil(high / step) * step];
  const [first, last] = [hours[0]?.at ?? 0, hours.at(-1)?.at ?? 0];

  const x = (instant: number): number => left + ((right - left) * (instant - first)) / (last - first || 1);
  const y = (hpa: number): number => bottom - ((bottom - top) * (hpa - floor)) / (ceiling - floor);
  const line = (points: readonly Hour[]): string =>
    `M${points.map(({ at, pressureHpa }) => `${x(at).toFixed(1)} ${y(pressureHpa).toFixed(1)}`).join('L')}`;
  return {
    x,
    y,
    line,
    area: (points) => `${line(points)}V${bottom}H${x(points[0]?.at ?? first)}Z`,
    levels: Array.from({ length: (ceiling - floor) / step + 1 }, (_, index) => floor + index * step),
  };
}
