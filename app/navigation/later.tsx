import { createElement, type ComponentProps, type ComponentType, type ReactElement } from 'react';
import { create } from 'zustand';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { Trouble } from '@/components/recovery/Trouble';
import { logFailure } from '@/services/failureLog';
import { crashScreen } from './crashScreen';
import type { LATER } from './laterCode';

type Later = typeof LATER;
type PropsOf<N extends keyof Later> = ComponentProps<ReturnType<Later[N]>>;

const useLater = create<{ code?: Later; failed: boolean }>(() => ({ failed: false }));

/** Fetches all that logging does not need. It starts right after the first paint, while the connection is still there. */
export function loadLaterCode(): void {
  import('./laterCode').then(
    ({ LATER: code }) => useLater.setState({ code, failed: false }),
    (error: unknown) => {
      logFailure('loading the screens', error);
      useLater.setState({ failed: true });
    },
  );
}

/** A component from the later code, which draws nothing until that has arrived. */
export function laterPart<N extends keyof Later>(name: N): ComponentType<PropsOf<N>> {
  return function LaterPart(props: PropsOf<N>): ReactElement | null {
    const code = useLater((state) => state.code);
    return code ? createElement(code[name]() as ComponentType<object>, props as object) : null;
  };
}

/** The same for a screen, which says so if the code cannot be fetched. Screens take their parameters from hooks. */
export function laterScreen(name: keyof Later): ComponentType {
  const Part = laterPart(name) as ComponentType;
  return function LaterScreen(): ReactElement {
    const failed = useLater((state) => state.failed);
    return failed ? (
      <Trouble
        title="This screen needs a connection"
        message="The page went offline before it had finished loading. Logging still works, and what you logged is kept."
        onRetry={loadLaterCode}
      />
    ) : (
      // The tabs share one stack screen, and none of them may take Home with it.
      <ErrorBoundary during="showing a screen" fallback={crashScreen}>
        <Part />
      </ErrorBoundary>
    );
  };
}
