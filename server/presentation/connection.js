import { REFUSED } from '@tallyho/rules/sockets';
import pLimit from 'p-limit';
import { Refusal, unauthorized } from '../core/errors.js';
import { admit } from './admission.js';
import { parseFrame, readAs } from './frames.js';
import { PONG, watchSocket } from './watchdog.js';

const TRY_AGAIN_LATER = 1013;
const MOST_WAITING_FRAMES = 64;
const MOST_UNSENT_BYTES = 4 * 1024 * 1024;

// After a restart every socket comes back at once. Let in together, they would all time out on the database.
const aFewAtATime = pLimit(5);

/** One socket, from its pass to its close. Its messages are dealt with in the order they came. */
export class Connection {
  eventId;
  /** Null until admitted. */
  member = null;
  #userIds = null;
  #pass = null;
  #room = null;
  #turn = Promise.resolve();
  #waiting = 0;
  #deps;
  #roomOf;
  #socket;
  #heard;

  constructor(deps, roomOf, socket, query) {
    this.#deps = deps;
    this.#roomOf = roomOf;
    this.#socket = socket;
    this.#heard = watchSocket(socket, () => this.member !== null);
    socket.on('message', (bytes) => this.#receive(parseFrame(bytes)));
    socket.on('close', () => this.#leave());

    const address = readAs('address', query);
    this.eventId = address?.event;
    if (!address) this.end(unauthorized());
    else if (address.code) this.#enter({ code: address.code });
  }

  send(frame) {
    if (this.#socket.bufferedAmount > MOST_UNSENT_BYTES) this.#socket.terminate();
    else this.#socket.send(frame);
  }

  /** Closes for good after a refusal. After any other error the client may try again. */
  end(error) {
    this.#leave();
    this.#socket.close(error instanceof Refusal ? REFUSED : TRY_AGAIN_LATER);
  }

  drop() {
    this.#socket.terminate();
  }

  dependsOn(userId) {
    return this.#userIds?.includes(userId) ?? true;
  }

  /** Closes the socket unless its token or pairing still holds. */
  recheck() {
    return this.#pass && this.#inTurn(() => admit(this.#deps, this.eventId, this.#pass));
  }

  #enter(pass) {
    this.#pass = pass;
    this.#inTurn(() => aFewAtATime(() => this.#isOpen() && this.#join()));
  }

  async #join() {
    const { member, userIds } = await admit(this.#deps, this.eventId, this.#pass);
    if (!this.#isOpen()) return;
    this.member = member;
    this.#userIds = userIds;
    this.#heard();
    this.#room = this.#roomOf(this.eventId);
    await this.#room.join(this);
  }

  #leave() {
    this.#room?.leave(this);
    this.#room = null;
  }

  #receive(message) {
    if (this.member) this.#heard();
    if (message.type === 'ping') return this.member && this.send(PONG);
    if (this.#pass) return this.#inTurn(() => this.#act(message));
    const hello = readAs('hello', message);
    return hello ? this.#enter(hello) : this.end(unauthorized());
  }

  #act(message) {
    const { role } = this.member;
    if (message.type === 'command') return this.#room.command(this, readAs('command', message));
    if (message.type === 'take_control' && role === 'remote') return this.#room.takeControl(this);
    if (message.type === 'viewing' && role === 'scorer') {
      this.member = { ...this.member, ...readAs('viewing', message) };
      return this.#room.refresh({ ownMembers: true });
    }
  }

  #isOpen() {
    return this.#socket.readyState === this.#socket.OPEN;
  }

  #inTurn(work) {
    // A client that sends faster than it is served waits, in its own buffers.
    if ((this.#waiting += 1) > MOST_WAITING_FRAMES) this.#socket.pause();
    this.#turn = this.#turn
      .then(() => this.#isOpen() && work())
      .catch((error) => this.end(error))
      .then(() => (this.#waiting -= 1) === 0 && this.#socket.isPaused && this.#socket.resume());
  }
}
