import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import type { Feature } from '@/domain/access/access';
import { useMay } from '@/hooks/useAccess';
import { useStack } from '@/hooks/useScreen';

interface Props {
  title: string;
  hint: string;
}

export function UnlockPrompt({ title, hint }: Props): ReactElement {
  const navigation = useStack();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={title}
      hint={hint}
      action={{ label: 'Unlock', onPress: () => navigation.navigate('Paywall') }}
    />
  );
}

/** Shows a paid feature, or what it is and the way to unlock it. */
export function ProGate({
  feature,
  children,
  ...prompt
}: Props & { feature: Feature; children: ReactNode }): ReactNode {
  return useMay(feature) ? children : <UnlockPrompt {...prompt} />;
}
