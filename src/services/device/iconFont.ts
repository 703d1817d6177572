import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '@/data/bundled/icons.json';
import font from '@/data/bundled/icons.ttf';

/** The Ionicons in use. `npm run icons` adds one that is new to the source. */
export type IconName = keyof typeof glyphs;

export const Ionicons = createIconSet(glyphs, 'icons', font);
