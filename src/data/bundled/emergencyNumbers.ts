import { getTimezone } from 'countries-and-timezones';
import { countryOf } from '@/domain/emergency/emergencyNumber';
import numbers from './ambulance-numbers.json';

export const AMBULANCE_NUMBERS: Readonly<Record<string, { country: string; ambulance: string }>> = numbers;

export const countryAt = (zone: string, region: string | undefined): string | undefined =>
  countryOf(getTimezone(zone)?.countries ?? [], region);
