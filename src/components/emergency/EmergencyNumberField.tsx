import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { TextField } from '@/components/common/TextField';
import type { EmergencyNumberForm } from './useEmergencyNumberForm';

export function EmergencyNumberField({
  form: { text, setText, error, isGuess, countryName, digits },
}: {
  form: EmergencyNumberForm;
}): ReactElement {
  return (
    <Column gap="xs">
      <TextField label="Emergency number" inputMode="tel" value={text} onChangeText={setText} error={error} />
      <AppText variant="small" muted>
        {isGuess
          ? `${digits} is a guess. What is the ambulance number where you are?`
          : `The call button dials this${countryName ? ` while you are in ${countryName}` : ''}. Change it if it is wrong.`}
      </AppText>
    </Column>
  );
}
