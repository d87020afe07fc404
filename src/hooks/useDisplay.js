import { pairingPath } from '@tallyho/rules/pairing';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createDisplayLink } from '../services/displayLink.js';
import { useServices } from './useServices.js';

function phaseOf(pairing) {
  if (!pairing) return 'starting';
  return pairing.eventId ? 'paired' : 'pairing';
}

/**
 * Makes this device a display. While `pairing` it has a `code` and the `link` for its QR code, and perhaps an `error`.
 * Once `paired` it has the `event` (`{title, venueName, hostName}`), and its `slide` lasts through drops and reloads.
 */
export function useDisplay() {
  const services = useServices();
  const display = useMemo(() => createDisplayLink(services), [services]);
  const { pairing, ...shown } = useStore(display.store);

  useEffect(() => {
    display.start();
    return display.stop;
  }, [display]);

  return {
    ...shown,
    phase: phaseOf(pairing),
    code: pairing?.code ?? null,
    link: pairing && services.api.urlOf(pairingPath(pairing.code)),
    event: pairing?.event ?? null,
    resume: display.resume,
    reset: display.reset,
  };
}
