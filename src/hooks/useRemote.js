import { useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createRemoteControl } from '../services/remoteControl.js';
import { useToast } from './useOverlays.js';
import { useServices } from './useServices.js';

const linkOf = ({ connection, displays, isOffline, inControl }) => ({ connection, displays, isOffline, inControl });

/**
 * This device as a remote for an event, while `enabled`: its `control` and how that is connected, whether it
 * `canDrive` just now, and if another remote does (`isControlBusy`), whether this one `lostControl` to it.
 */
export function useRemote(eventId, enabled) {
  const services = useServices();
  const toast = useToast();
  const control = useMemo(() => createRemoteControl(services, eventId), [services, eventId]);
  const room = useStore(control.store, useShallow(linkOf));
  const [hadControl, setHadControl] = useState(false);
  if (room.inControl && !hadControl) setHadControl(true);
  const lostControl = hadControl && !room.inControl;

  useEffect(() => (enabled ? control.connect() : undefined), [control, enabled]);

  const wasLost = useRef(false);
  useEffect(() => {
    if (lostControl) toast('Another remote has taken control', { tone: 'danger' });
    else if (wasLost.current) toast('You have control again');
    wasLost.current = lostControl;
  }, [lostControl, toast]);

  const canDrive = room.displays > 0 && room.inControl;
  const isControlBusy = room.displays > 0 && !room.inControl;
  return { ...room, control, canDrive, isControlBusy, lostControl };
}
