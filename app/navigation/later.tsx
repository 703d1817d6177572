import { createElement, type ComponentType, type ReactElement } from 'react';
import { create } from 'zustand';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { Trouble } from '@/components/recovery/Trouble';
import { logFailure, logged } from '@/services/failureLog';
import { reloadIfRebuilt } from '@/services/install/offline';
import { crashScreen } from './crashScreen';
import type * as laterCode from './laterCode';

type Later = typeof laterCode;

const useLater = create<{ code?: Later; failed: boolean }>(() => ({ failed: false }));

/** Fetches all that logging does not need. It starts right after the first paint, while the connection is still there. */
export function loadLaterCode(): void {
  import('./laterCode').then(
    (code) => useLater.setState({ code, failed: false }),
    (error: unknown) => {
      logFailure('loading the screens', error);
      useLater.setState({ failed: true });
    },
  );
}

function tryAgain(): void {
  loadLaterCode();
  reloadIfRebuilt().catch(logged('looking for a newer build'));
}

/** A component from the later code, which draws nothing until that has arrived. */
export function laterPart<Props extends object>(
  pick: (code: Later) => ComponentType<Props>,
): ComponentType<Props> {
  return function LaterPart(props: Props): ReactElement | null {
    const code = useLater((state) => state.code);
    return code ? createElement(pick(code), props) : null;
  };
}

/** The same for a screen, which says so if the code cannot be fetched. Screens take their parameters from hooks. */
export function laterScreen(pick: (code: Later) => ComponentType): ComponentType {
  const Part = laterPart(pick);
  return function LaterScreen(): ReactElement {
    const failed = useLater((state) => state.failed);
    return failed ? (
      <Trouble
        title="This screen needs a connection"
        message="The page went offline before it had finished loading. Logging still works, and what you logged is kept."
        onRetry={tryAgain}
      />
    ) : (
      // The tabs share one stack screen, and none of them may take Home with it.
      <ErrorBoundary during="showing a screen" fallback={crashScreen}>
        <Part />
      </ErrorBoundary>
    );
  };
}
