/** Replaces WebSocket in every test. It does nothing until a test plays the server's part. */
export class FakeWebSocket {
  static instances = [];

  sentMessages = [];
  isClosed = false;

  constructor(readonly url) {
    FakeWebSocket.instances.push(this);
  }

  send(data) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  emitOpen() {
    return this.onopen?.();
  }

  emitMessage(message) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  emitClose(code) {
    this.onclose?.({ code });
  }
}
