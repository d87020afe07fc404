import { createContext, use, useEffect } from 'react';
import { useToast } from '../../hooks/useOverlays.js';
import { useStatusSteps } from '../../hooks/useStatusSteps.js';

const StepsContext = createContext(null);

/** One status change at a time for the whole screen, which goes on after the menu that began it has closed. */
export function StatusSteps({ eventId, children }) {
  const toast = useToast();
  const steps = useStatusSteps(eventId);
  useEffect(() => {
    if (steps.error) toast(steps.error, { tone: 'danger' });
  }, [steps.error, toast]);
  return <StepsContext value={steps}>{children}</StepsContext>;
}

export const useSharedSteps = () => use(StepsContext);
