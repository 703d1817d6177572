import createIconSet from '@expo/vector-icons/createIconSet';
import { create } from 'zustand';
import glyphs from '@/data/bundled/icons.json';
import font from '@/data/bundled/icons.ttf';
import { logged } from '@/services/failureLog';

/** The Ionicons in use. `npm run icons` adds one that is new to the source. */
export type IconName = keyof typeof glyphs;

/** Undefined until the font is there. */
export const useIcons = create<{ Glyph?: ReturnType<typeof createIconSet<IconName, 'icons'>> }>(() => ({}));

/** Logging needs no icon, so they are loaded after the first paint. */
export function loadIcons(): void {
  const Glyph = createIconSet(glyphs, 'icons', font);
  Glyph.loadFont().then(() => useIcons.setState({ Glyph }), logged('loading the icons'));
}
