/** A WebSocket class whose server is the test. Each one `opened` has what it `sent`, and can `tell` a message. */
export function scriptedSockets() {
  const opened = [];

  class WebSocket extends EventTarget {
    readyState = 1;
    sent = [];

    constructor() {
      super();
      opened.push(this);
      setTimeout(() => this.emit('open'));
    }

    emit = (type, fields) => this.dispatchEvent(Object.assign(new Event(type), fields));
    tell = (message) => this.emit('message', { data: JSON.stringify(message) });
    send = (text) => this.sent.push(JSON.parse(text));
    close = () => (this.readyState = 3);
  }

  return { WebSocket, opened };
}
