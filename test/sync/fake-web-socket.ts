/** Replaces the global `WebSocket`. The test plays the server by calling the handlers. */
export class FakeWebSocket {
  static openSockets: FakeWebSocket[] = [];
  readonly sentMessages: string[] = [];
  onopen?: () => void;
  onmessage?: () => void;
  onclose?: (event: { code: number }) => void;

  constructor(readonly url: string) {
    FakeWebSocket.openSockets.push(this);
  }

  send(message: string): void {
    this.sentMessages.push(message);
  }

  close(code = 1000): void {
    FakeWebSocket.openSockets = FakeWebSocket.openSockets.filter(
      socket => socket !== this,
    );
    this.onclose?.({ code });
  }
}
