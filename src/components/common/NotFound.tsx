import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** For a link that leads nowhere. */
export function NotFound({ hint }: { hint: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="help-circle-outline"
        title="Nothing here"
        hint={hint}
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
