import { acceptsCommand } from '@tallyho/rules/control';
import { canPresent } from '@tallyho/rules/eventStates';
import { SECOND } from '@tallyho/rules/time';
import { Refusal, notFound } from '../core/errors.js';
import { Audience } from './audience.js';
import { PackedShow } from './packedShow.js';
import { loadMembers, storeMembers } from './presence.js';
import { giveControl, loadSettledState, storeCommand } from './storedState.js';

/** One event's presentation, as this process holds it. It does one thing at a time, and stores before it tells. */
export class Room {
  audience = new Audience();
  #deps;
  #eventId;
  #onEmpty;
  #show;
  #state = null;
  #displayCount = 0;
  /** Whether other processes hold sockets of this room, and so must hear of each command. */
  #isShared = false;
  #changed = null;
  #turn = Promise.resolve();
  #retry = null;
  #isClosed = false;

  /** `deps` also has this process's `processId`. */
  constructor(deps, eventId, onEmpty) {
    this.#deps = deps;
    this.#eventId = eventId;
    this.#onEmpty = onEmpty;
    this.#show = new PackedShow(deps, eventId);
  }

  join(connection) {
    this.audience.add(connection);
    return this.refresh({ ownMembers: true });
  }

  leave(connection) {
    this.audience.delete(connection);
    this.refresh({ ownMembers: true });
  }

  /**
   * Catches up with what has changed: any of `{event, voids, scores, stored, ownMembers}`, where `stored` is the state
   * and who is present. Changes that arrive while the room is busy are dealt with together.
   */
  refresh(changed) {
    if (!this.#changed) this.#inTurn(() => this.#catchUp());
    this.#changed = { ...this.#changed, ...changed };
    return this.#turn;
  }

  command(connection, command) {
    return this.#inTurn(async () => {
      let accepted = false;
      try {
        accepted = command !== null && (await this.#apply(connection.member, command));
      } finally {
        if (!accepted) this.audience.refuse(connection);
      }
      if (accepted) await this.#show.prepareNext(this.#state);
    });
  }

  takeControl({ member }) {
    return this.#inTurn(async () => {
      await giveControl(this.#deps.db, this.#eventId, member.deviceId);
      this.#publish({ type: 'room_changed' });
      await this.#load({ stored: true });
    });
  }

  /** Shows the state that a command led to in another process. */
  follow(state) {
    this.#inTurn(async () => {
      if (!this.#state || state.seq <= this.#state.seq) return;
      this.#state = state;
      await this.#load({});
    });
  }

  close() {
    this.#isClosed = true;
    return this.#turn;
  }

  #inTurn(work) {
    this.#turn = this.#turn.then(() => this.#isClosed || work()).catch((error) => this.#recover(error));
    return this.#turn;
  }

  #recover(error) {
    if (error instanceof Refusal) return this.audience.dismiss(error);
    if (this.#state || !this.#retry) this.#deps.log.error({ code: error.code, stack: error.stack }, error.message);
    this.#state = null;
    clearTimeout(this.#retry);
    this.#retry = setTimeout(() => this.refresh({ event: true, ownMembers: true }), SECOND).unref();
  }

  #publish(message) {
    this.#deps.bus.publish({ eventId: this.#eventId, processId: this.#deps.processId, ...message });
  }

  async #apply({ role, deviceId }, command) {
    if (!this.#state) await this.#load({ ownMembers: true });
    if (role !== 'remote' || !this.#state) return false;
    if (!acceptsCommand(this.#state, { deviceId, seq: command.seq }, this.#displayCount)) return false;

    const screen = await this.#show.screenAfter(this.#state, command);
    if (!screen) return false;
    if (!(await storeCommand(this.#deps.db, this.#eventId, screen.state))) {
      await this.#load({ stored: true });
      return false;
    }
    this.#state = screen.state;
    this.audience.tellScreen(screen);
    if (this.#isShared) this.#publish({ type: 'presentation', state: screen.state });
    return true;
  }

  async #catchUp() {
    const changed = this.#changed;
    this.#changed = null;
    if (this.audience.size > 0) return this.#load(changed);
    await this.#announce();
    if (this.audience.size > 0) return this.#load(changed);
    this.#isClosed = true;
    this.#onEmpty();
  }

  async #announce() {
    await storeMembers(this.#deps.db, this.#eventId, this.#deps.processId, this.audience.members);
    this.#publish({ type: 'room_changed' });
  }

  async #load(changed) {
    await this.#show.load(changed);
    if (!canPresent(this.#show.status)) throw notFound('presentation');

    const newcomers = changed.ownMembers ? this.audience.newcomers : [];
    if (changed.ownMembers) await this.#announce();
    const members = (changed.ownMembers || changed.stored) && (await this.#loadStored());
    if (!this.#state) return;

    const screen = await this.#show.screenAt(this.#state);
    this.#state = screen.state;
    this.audience.seat(newcomers);
    this.audience.tellScreen(screen);
    if (members) this.audience.tellPresence(members, this.#displayCount);
  }

  /** Reads the state and who is present in any process, and gives those members. */
  async #loadStored() {
    const { db, processId } = this.#deps;
    const members = await loadMembers(db, this.#eventId);
    // Taken for dead, after the database was out of reach for a while.
    if (!members.some((member) => member.processId === processId)) return void this.refresh({ ownMembers: true });

    const remoteIds = members.filter((member) => member.role === 'remote').map((member) => member.deviceId);
    const { state, controlMoved } = await loadSettledState(db, this.#eventId, remoteIds);
    const wasShared = this.#isShared;
    this.#state = state;
    this.#isShared = members.some((member) => member.processId !== processId);
    this.#displayCount = new Set(members.map((member) => member.displayId).filter(Boolean)).size;
    // A process that has just joined was not told of the commands since it read the state.
    if (controlMoved || (this.#isShared && !wasShared)) this.#publish({ type: 'room_changed' });
    return members;
  }
}
