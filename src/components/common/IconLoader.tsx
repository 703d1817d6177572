import { useEffect } from 'react';
import { Ionicons } from '@/services/device/iconFont';
import { logged } from '@/services/failureLog';
import { useIcons } from '@/stores/icons';

/** Logging needs no icon, so their font and its code follow the first paint. */
export function IconLoader(): null {
  useEffect(() => {
    Ionicons.loadFont().then(() => useIcons.setState({ Glyph: Ionicons }), logged('loading the icons'));
  }, []);
  return null;
}
