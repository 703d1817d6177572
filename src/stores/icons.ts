import { create } from 'zustand';
import type { Ionicons } from '@/services/device/iconFont';

/** Empty until the icons have been loaded. */
export const useIcons = create<{ Glyph?: typeof Ionicons }>(() => ({}));
