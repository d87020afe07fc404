import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { createRemoteControl } from '../services/remoteControl.js';
import { useToast } from './useOverlays.js';
import { useServices } from './useServices.js';

/**
 * This device as a remote for an event, while `enabled`: what `createRemoteControl` holds and does, whether it
 * `canDrive` just now, and if another remote does (`isControlBusy`), whether this one `lostControl` to it.
 */
export function useRemote(eventId, enabled) {
  const services = useServices();
  const toast = useToast();
  const control = useMemo(() => createRemoteControl(services, eventId), [services, eventId]);
  const room = useStore(control.store);
  const [hadControl, setHadControl] = useState(false);
  if (room.inControl && !hadControl) setHadControl(true);
  const lostControl = hadControl && !room.inControl;

  useEffect(() => (enabled ? control.connect() : undefined), [control, enabled]);

  useEffect(() => {
    if (lostControl) toast('Another remote has taken control');
  }, [lostControl, toast]);

  const { send, takeControl, resume } = control;
  const canDrive = room.displays > 0 && room.inControl;
  const isControlBusy = room.displays > 0 && !room.inControl;
  return { ...room, send, takeControl, resume, canDrive, isControlBusy, lostControl };
}
