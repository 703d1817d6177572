import { Children, useEffect, type EffectCallback, type ReactElement, type ReactNode } from 'react';
import { Button } from './Button';
import { ErrorBoundary } from './ErrorBoundary';
import { Note } from './Note';

interface Props {
  /** For the log, in fixed words such as "showing Home". */
  during: string;
  /** Puts nothing in the place of a child that fails: for background work, and where there is no room. */
  quiet?: boolean;
  children: ReactNode;
}

const failedPart = (retry: () => void): ReactElement => (
  <Note tone="amber" text="This part could not be shown. Your records are not affected.">
    <Button look="outline" label="Try again" onPress={retry} />
  </Note>
);

/** Gives each child its own error boundary, so that one that fails takes nothing else with it. */
export function Contained({ during, quiet, children }: Props): ReactNode {
  return Children.map(
    children,
    (child) =>
      child && (
        <ErrorBoundary during={during} fallback={quiet ? undefined : failedPart}>
          {child}
        </ErrorBoundary>
      ),
  );
}

/** An effect as a child, so that it can be contained. `run` must keep its identity. */
export function Task({ run }: { run: EffectCallback }): null {
  useEffect(() => run(), [run]);
  return null;
}
