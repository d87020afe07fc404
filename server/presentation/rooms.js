/**
 * Every room and socket of this process. Beside the bus's other messages, these pass between processes:
 * - `{type: 'presentation', eventId, processId, state}`: a command was accepted
 * - `{type: 'room_changed', eventId, processId?}`: control, or who is present, has changed
 * - `{type: 'unpaired', eventId}`: one of the event's displays was unpaired
 */
import { randomUUID } from 'node:crypto';
import { HEARTBEAT } from '@tallyho/rules/sockets';
import { MINUTE } from '@tallyho/rules/time';
import pLimit from 'p-limit';
import { Connection } from './connection.js';
import { renewDisplays } from './pairings.js';
import { endPresence, renewPresence } from './presence.js';
import { Room } from './room.js';

export function openRooms(serverDeps) {
  const deps = { ...serverDeps, processId: randomUUID() };
  const { db, bus, processId } = deps;
  const rooms = new Map();
  const connections = new Set();
  const catchingUp = pLimit(3);

  const announce = (eventIds) => eventIds.forEach((eventId) => bus.publish({ type: 'room_changed', eventId }));
  const warn = (error) => deps.log.warn({ code: error.code }, `Presence was not stored: ${error.message}`);

  function renew(some) {
    const displayIds = [...some].map(({ member }) => member?.displayId).filter(Boolean);
    return displayIds.length > 0 && renewDisplays(deps, displayIds).catch(warn);
  }

  const timers = [
    setInterval(() => rooms.size > 0 && renewPresence(db, processId).then(announce, warn), HEARTBEAT).unref(),
    setInterval(() => renew(connections), MINUTE).unref(),
  ];

  function recheck(isAffected) {
    for (const connection of connections) if (isAffected(connection)) connection.recheck();
  }

  function tellRoom(room, message) {
    if (message.type === 'presentation') room.follow(message.state);
    else if (message.type === 'room_changed') room.refresh({ stored: true });
    else if (message.type === 'event_changed') {
      room.audience.tellScorers(message);
      room.refresh({ event: true });
    } else if (message.type === 'scores') {
      room.audience.tellScorers(message);
      const mayVoid = message.entries?.some((entry) => entry.kind === 'void') ?? true;
      room.refresh({ scores: true, ...(mayVoid && { voids: true }) });
    }
  }

  /** A few at a time, which leaves the database free for commands and marks. */
  function catchUp() {
    for (const connection of connections) catchingUp(() => connection.recheck());
    for (const [eventId, room] of rooms) {
      catchingUp(() => {
        for (const type of ['event_changed', 'scores']) room.audience.tellScorers({ type, eventId });
        return room.refresh({ event: true, voids: true, stored: true });
      });
    }
  }

  bus.subscribe((message) => {
    if (message.type === 'resync') catchUp();
    else if (message.type === 'tokens_ended') recheck((connection) => connection.dependsOn(message.userId));
    else if (message.type === 'unpaired') recheck((connection) => connection.eventId === message.eventId);
    else if (rooms.has(message.eventId) && message.processId !== processId)
      tellRoom(rooms.get(message.eventId), message);
  });

  function roomOf(eventId) {
    if (!rooms.has(eventId)) rooms.set(eventId, new Room(deps, eventId, () => rooms.delete(eventId)));
    return rooms.get(eventId);
  }

  return {
    connect(socket, query) {
      const connection = new Connection(deps, roomOf, socket, query);
      connections.add(connection);
      socket.on('close', () => connections.delete(connection) && renew([connection]));
    },

    async close() {
      timers.forEach(clearInterval);
      const finishing = [renew(connections), ...[...rooms.values()].map((room) => room.close())];
      connections.forEach((connection) => connection.drop());
      connections.clear();
      await Promise.all(finishing);
      if (rooms.size > 0) await endPresence(db, processId).then(announce, warn);
    },
  };
}
