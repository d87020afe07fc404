/**
 * Which remote drives. Control: `{controllerId, absentControllerId}`, each a device id or null. The second is a
 * controller that dropped, and is forgotten as soon as another remote sends a command or takes control.
 */

/** Control once these remotes, earliest first, are the ones connected. */
export function settleControl({ controllerId, absentControllerId }, deviceIds) {
  if (deviceIds.includes(absentControllerId)) return { controllerId: absentControllerId, absentControllerId: null };
  if (deviceIds.includes(controllerId)) return { controllerId, absentControllerId };
  return { controllerId: deviceIds[0] ?? null, absentControllerId: absentControllerId ?? controllerId };
}

/** Only the controller's next command counts, and only while a display is there to show it. */
export const acceptsCommand = (state, { deviceId, seq }, displayCount) =>
  deviceId === state.controllerId && seq === state.seq + 1 && displayCount > 0;
