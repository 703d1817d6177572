import { useState } from 'react';
import { AMBULANCE_NUMBERS, countryAt } from '@/data/emergencyNumbers';
import { emergencyNumberFor, type EmergencyNumber } from '@/domain/emergency';
import { EMERGENCY_NUMBER } from '@/domain/settings';
import { useClock } from '@/stores/clock';
import { changeSettings, useSettings } from '@/stores/settings';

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

export interface EmergencyNumberForm extends LocalEmergencyNumber {
  text: string;
  setText: (text: string) => void;
  error?: string;
  /** Stores the number if the user edited it. False when it is not a phone number. */
  submit: () => boolean;
}

export function useEmergencyNumberForm(): EmergencyNumberForm {
  const number = useEmergencyNumber();
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  return {
    ...number,
    error,
    text: typed ?? number.digits,
    setText(text) {
      setTyped(text);
      setError(undefined);
    },
    submit() {
      if (typed === undefined) return true;
      const digits = typed.normalize('NFKC').replace(/[\s().-]/g, '');
      if (!EMERGENCY_NUMBER.test(digits)) {
        setError('Enter a phone number in digits, such as 112.');
        return false;
      }
      void changeSettings({ emergencyNumber: digits, emergencyCountry: number.country });
      return true;
    },
  };
}
