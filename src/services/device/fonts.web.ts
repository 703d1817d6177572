import regular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import semibold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import bold from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import type { TextStyle } from 'react-native';
import type { Weight } from '@/constants/typography';
import { logged } from '@/services/failureLog';

// Inter's Latin letters only, a fourteenth of the whole. The system's font draws any others.
const FACES = {
  regular: { weight: '400', url: regular },
  semibold: { weight: '600', url: semibold },
  bold: { weight: '700', url: bold },
} as const;

export const fontStyle = (weight: Weight): TextStyle => ({
  fontFamily: 'Inter, system-ui, sans-serif',
  fontWeight: FACES[weight].weight,
});

/** Resolves at once, since a browser swaps a font in when it arrives. */
export async function loadFonts(): Promise<void> {
  for (const { weight, url } of Object.values(FACES)) {
    const face = new FontFace('Inter', `url("${url}")`, { weight, display: 'swap' });
    document.fonts.add(face);
    face.load().catch(logged('loading the fonts'));
  }
}
