import { html } from 'hono/html';
import { TREND_INKS } from '@/domain/counts/trendShapes';
import { isolate } from '@/wording/isolate';
import type { Chart, Ink } from './drawing';
import { PAGE } from './paper';

/** Black and greys only. They are attributes of the drawing, which a print engine keeps where it drops backgrounds. */
const INKS: Record<Ink, { fill?: string; stroke?: string; width?: number; dashes?: string }> = {
  grid: { stroke: '#bbb', width: 0.4 },
  free: { fill: '#ccc' },
  thin: { stroke: '#555', width: 0.6, dashes: '2 2' },
  affected: { fill: '#000' },
  rescue: { fill: '#777' },
  course: { stroke: '#000', width: 1 },
};

export function chartHtml({ draw, spoken }: Chart, width: number): ReturnType<typeof html> {
  const { height, paths, labels } = draw(width, PAGE.key);
  const shapes = TREND_INKS.map((ink) => {
    const { fill = 'none', stroke = 'none', width: thickness = 0, dashes = 'none' } = INKS[ink];
    // prettier-ignore
    return paths[ink] && html`<path d="${paths[ink]}" fill="${fill}" stroke="${stroke}" stroke-width="${thickness}" stroke-dasharray="${dashes}" />`;
  });
  // prettier-ignore
  const texts = labels.map(({ text, x, y, anchor }) => html`<text x="${x}" y="${y}" text-anchor="${anchor}">${isolate(text)}</text>`);
  // prettier-ignore
  return html`<svg role="img" aria-label="${spoken}" width="${width}pt" height="${height}pt" viewBox="0 0 ${width} ${height}" font-size="${PAGE.key}">${shapes}${texts}</svg>`;
}
