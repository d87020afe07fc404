// The far end of the in-process socket. docs/socket.md describes the messages.
import { acceptsCommand, settleControl } from '@tallyho/rules/control';
import { OPENING_STATE, applyCommand, relocate, showOf } from '@tallyho/rules/presentation';
import { visibleSlide } from '@tallyho/rules/slides';
import { REFUSED } from '@tallyho/rules/sockets';
import { entriesOf, wholeEvent } from './records.js';

/** A member is `{role, deviceId?, code?, send}`. */
function createRoom(account, event) {
  let members = [];
  let state = { ...OPENING_STATE, controllerId: null, absentControllerId: null };

  const show = () => showOf(wholeEvent(account, event), entriesOf(event));
  const withRole = (role) => members.filter((member) => member.role === role);
  const tell = (role, message) => withRole(role).forEach((member) => member.send(message));
  const presence = () => ({ type: 'presence', displays: withRole('display').length });

  function screen() {
    const { absentControllerId, countdown, ...shown } = relocate(show(), state);
    const timeLeft = countdown && { seconds: countdown.seconds, remainingMs: countdown.endsAt - Date.now() };
    return { ...shown, countdown: timeLeft, slideCount: show().deck.length, slide: visibleSlide(show(), shown) };
  }

  function tellState(member, { mayBeBusy, refused }) {
    member.send({ type: 'state', refused, ...screen() });
    const isBusy = mayBeBusy && member.role === 'remote' && member.deviceId !== state.controllerId;
    if (isBusy) member.send({ type: 'control_busy' });
  }

  function change(changes, newcomer) {
    const before = state;
    state = { ...state, ...changes };
    const changedHands = state.controllerId !== before.controllerId;
    for (const member of members) {
      const mayBeBusy = changedHands || member === newcomer;
      if (mayBeBusy || state.seq !== before.seq) tellState(member, { mayBeBusy });
    }
  }

  function seat(present, member) {
    members = present;
    const deviceIds = withRole('remote').map(({ deviceId }) => deviceId);
    change(settleControl(state, deviceIds), member);
    if (member.role === 'display') tell('remote', presence());
  }

  function join(member) {
    seat([...members, member], member);
    if (member.role === 'remote') member.send(presence());
    if (member.role === 'scorer') member.send({ type: 'scorers', items: [] });
  }

  function hear({ deviceId, ...member }, message) {
    const control = { controllerId: deviceId, absentControllerId: null };
    if (member.role !== 'remote') return;
    if (message.type === 'take_control') return change(control);
    const isAccepted = acceptsCommand(state, { deviceId, seq: message.seq }, withRole('display').length);
    const next = isAccepted && applyCommand(show(), relocate(show(), state), message, Date.now());
    if (next) change({ ...next, ...control });
    else tellState({ ...member, deviceId }, { mayBeBusy: true, refused: true });
  }

  function announce(news) {
    tell('scorer', news);
    for (const member of members) member.send({ type: 'slide', ...screen() });
  }

  const othersThan = (member) => members.filter((other) => other !== member);
  const leave = (member) => seat(othersThan(member), member);
  return { join, hear, announce, leave, hasDisplay: (code) => members.some((member) => member.code === code) };
}

export function createRooms(store) {
  const rooms = new Map();

  function connect(query, { send, close }) {
    const eventId = query.get('event');
    let room, member;

    function admit(account, fields) {
      if (!account?.event.has(eventId)) return close(REFUSED);
      if (!rooms.has(eventId)) rooms.set(eventId, createRoom(account, account.event.get(eventId)));
      [room, member] = [rooms.get(eventId), { ...fields, send }];
      room.join(member);
    }

    function hear(message) {
      const { type, token, role = 'remote', deviceId } = message;
      if (type === 'ping') send({ type: 'pong' });
      else if (room) room.hear(member, message);
      else admit(store.tokens.get(token), { role, deviceId });
    }

    const code = query.get('code');
    const pairing = store.pairings.find((other) => other.code === code && other.event?.id === eventId);
    if (code) admit(pairing?.account, { role: 'display', code });
    return { hear, leave: () => room?.leave(member) };
  }

  return {
    connect,
    tell: ({ id: eventId }, type, details) => rooms.get(eventId)?.announce({ type, eventId, ...details }),
    hasDisplay: (event, code) => Boolean(rooms.get(event.id)?.hasDisplay(code)),
  };
}
