import type { ReactElement } from 'react';
import { useStack } from '@/hooks/useScreen';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** For a link that leads nowhere. */
export function NotFound({ hint }: { hint: string }): ReactElement {
  const navigation = useStack();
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
