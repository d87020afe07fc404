import { isDeepStrictEqual } from 'node:util';

const CONTROL_BUSY = JSON.stringify({ type: 'control_busy' });

/** This process's connections to one room, each of which is told only what is new to it. */
export class Audience {
  /** Connections that are told nothing until the room has counted them in. */
  #waiting = new Set();
  /** What each of the others has been told. */
  #told = new Map();
  #view = null;
  #countdown = null;

  get size() {
    return this.#told.size + this.#waiting.size;
  }

  get members() {
    return this.#all().map((connection) => connection.member);
  }

  get newcomers() {
    return [...this.#waiting];
  }

  add(connection) {
    this.#waiting.add(connection);
  }

  seat(newcomers) {
    for (const connection of newcomers.filter((newcomer) => this.#waiting.delete(newcomer))) {
      this.#told.set(connection, { seq: null, controllerId: null, displays: null, scorers: null });
    }
  }

  delete(connection) {
    this.#waiting.delete(connection);
    this.#told.delete(connection);
  }

  dismiss(refusal) {
    for (const connection of this.#all()) connection.end(refusal);
  }

  /** A new `seq` or controller is a `state`. Any other change on screen, such as a corrected score, is a `slide`. */
  tellScreen({ state, slide, slideCount }) {
    const { slideIndex, revealed, blanked, controllerId, seq, slideKey, standingsPage } = state;
    const screen = { slideIndex, revealed, blanked, slideKey, slideCount, standingsPage, slide };
    const hasChanged = this.#view?.seq === seq && !isDeepStrictEqual({ ...this.#view, ...screen }, this.#view);
    this.#view = { seq, controllerId, ...screen };
    this.#countdown = state.countdown;

    const frame = this.#frame('state');
    for (const [connection, told] of this.#told) {
      if (told.seq !== seq || told.controllerId !== controllerId) connection.send(frame);
      if (told.seq === seq && hasChanged) connection.send(this.#frame('slide'));
      if (told.controllerId !== controllerId) this.#tellIfBusy(connection);
      told.seq = seq;
      told.controllerId = controllerId;
    }
  }

  /** The answer to a command that was not accepted. */
  refuse(connection) {
    if (!this.#told.has(connection)) return;
    connection.send(this.#frame('state', { refused: true }));
    this.#tellIfBusy(connection);
  }

  tellPresence(members, displays) {
    for (const [connection, told] of this.#told) {
      const { role, deviceId } = connection.member;
      if (role === 'remote' && told.displays !== displays) {
        connection.send(JSON.stringify({ type: 'presence', displays }));
        told.displays = displays;
      } else if (role === 'scorer') {
        const frame = JSON.stringify({ type: 'scorers', items: otherScorers(members, deviceId) });
        if (told.scorers !== frame) connection.send(frame);
        told.scorers = frame;
      }
    }
  }

  tellScorers(message) {
    for (const connection of this.#told.keys()) {
      if (connection.member.role === 'scorer') connection.send(JSON.stringify(message));
    }
  }

  #all() {
    return [...this.#told.keys(), ...this.#waiting];
  }

  #tellIfBusy(connection) {
    const { role, deviceId } = connection.member;
    if (role === 'remote' && deviceId !== this.#view.controllerId) connection.send(CONTROL_BUSY);
  }

  #frame(type, { refused } = {}) {
    // As time left, since a TV's clock may be far out.
    const countdown = this.#countdown && {
      seconds: this.#countdown.seconds,
      remainingMs: Math.max(0, this.#countdown.endsAt - Date.now()),
    };
    return JSON.stringify({ type, refused, countdown, ...this.#view });
  }
}

const otherScorers = (members, ownDeviceId) =>
  members
    .filter((member) => member.roundId && member.deviceId !== ownDeviceId)
    .map(({ deviceId, name, roundId, teamId }) => ({ deviceId, name, roundId, teamId }));
