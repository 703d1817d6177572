import { AMBULANCE_NUMBERS, countryAt } from '@/data/bundled/emergencyNumbers';
import { emergencyNumberFor, type EmergencyNumber } from '@/domain/emergency/emergencyNumber';
import { useClock } from '@/stores/clock';
import { useSettings } from '@/stores/diary/settings';

export interface LocalEmergencyNumber extends EmergencyNumber {
  country?: string;
  countryName?: string;
}

export function useEmergencyNumber(): LocalEmergencyNumber {
  const country = useClock(({ zone, region }) => countryAt(zone, region));
  const settings = useSettings((state) => state.settings);
  return {
    ...emergencyNumberFor(country, AMBULANCE_NUMBERS, settings),
    country,
    countryName: AMBULANCE_NUMBERS[country ?? '']?.country,
  };
}
