import type { TrendInk } from '@/domain/counts/trendShapes';

/** The timeline is drawn with the trend's inks too. */
export type Ink = TrendInk;

/** `y` is the baseline. */
export interface DrawnLabel {
  text: string;
  x: number;
  y: number;
  anchor: 'start' | 'middle' | 'end';
}

export interface Drawing {
  height: number;
  /** SVG path data. */
  paths: Partial<Record<Ink, string>>;
  labels: DrawnLabel[];
}

export interface Chart {
  /** Its share of the page's width. The table's rows stand in the rest. */
  share: number;
  /** What it shows, for a screen reader. */
  spoken: string;
  draw: (width: number, fontSize: number) => Drawing;
}
