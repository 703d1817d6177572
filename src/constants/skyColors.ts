import type { Daylight } from '@/domain/weather/daylight';

interface SkyColors {
  /** From overhead down to the horizon. */
  open: [string, string];
  overcast: [string, string];
  /** The sun, or the moon and stars. */
  light: string;
  nearCloud: string;
  farCloud: string;
  farHill: string;
}

/** Even noon is dim: the app has no large bright fill. */
export const skyColors: Record<Daylight, SkyColors> = {
  day: {
    open: ['#1D3A63', '#46709A'],
    overcast: ['#283346', '#4A586D'],
    light: '#E8C468',
    nearCloud: '#98A6BD',
    farCloud: '#687892',
    farHill: '#283A55',
  },
  twilight: {
    open: ['#1E2148', '#8A5A5C'],
    overcast: ['#22243C', '#564658'],
    light: '#E6A15C',
    nearCloud: '#8B7F9B',
    farCloud: '#5E5777',
    farHill: '#322C48',
  },
  night: {
    open: ['#080B1C', '#222B52'],
    overcast: ['#0E1120', '#292F48'],
    light: '#C9CFE6',
    nearCloud: '#515A7A',
    farCloud: '#363D5A',
    farHill: '#1D233F',
  },
};

export const RAIN_COLOR = '#9DBBE0';
export const SNOW_COLOR = '#D5DCEC';
