import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { LeaveQuestion } from './LeaveGuard';

interface CloseGuard {
  /** Closes at once when nothing was changed, and otherwise asks. */
  requestClose: () => void;
  /** To be drawn inside the sheet or dialog. */
  question: ReactElement | null;
}

/** Asks before a sheet or dialog with unsaved changes is closed. */
export function useCloseGuard(dirty: boolean, onClose: () => void): CloseGuard {
  const [step, setStep] = useState<'editing' | 'asking' | 'leaving'>('editing');
  // The question goes first: iOS dismisses only the upper of two stacked dialogs.
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (step === 'leaving') close();
  }, [step]);
  return {
    requestClose: () => (dirty ? setStep('asking') : onClose()),
    question:
      step === 'asking' ? (
        <LeaveQuestion onStay={() => setStep('editing')} onLeave={() => setStep('leaving')} />
      ) : null,
  };
}
