import { useState } from 'react';
import * as v from 'valibot';
import { EMERGENCY_NUMBER } from '@/domain/records/settings';
import { useDraft, type Draft } from '@/hooks/useDraft';
import { changeSettings } from '@/stores/diary/settings';
import { useEmergencyNumber, type LocalEmergencyNumber } from './useEmergencyNumber';

const DRAFT = v.object({ typed: v.optional(v.string()) });

export interface EmergencyNumberForm extends LocalEmergencyNumber {
  text: string;
  setText: (text: string) => void;
  error?: string;
  draft: Pick<Draft<unknown>, 'resumed' | 'take'>;
  /** Stores the number if the user edited it. False when it is not a phone number. */
  submit: () => boolean;
}

export function useEmergencyNumberForm(): EmergencyNumberForm {
  const number = useEmergencyNumber();
  // Half a number must never be on the call button, so it is a draft until it is submitted.
  const draft = useDraft('emergencyNumber', DRAFT, () => ({ typed: undefined }));
  const { typed } = draft.value;
  const [error, setError] = useState<string>();
  return {
    ...number,
    error,
    draft,
    text: typed ?? number.digits,
    setText(text) {
      draft.change(() => ({ typed: text }));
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
      draft.take();
      return true;
    },
  };
}
