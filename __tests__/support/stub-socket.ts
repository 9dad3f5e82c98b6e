/** Returns a WebSocket class that connects nowhere. A test emits events on its `instances`. */
export function createStubSocketClass() {
  return class StubSocket {
    static instances: StubSocket[] = [];
    isClosed = false;
    readonly url: string;
    readonly protocols: string[];
    readonly listeners = new Map<string, (event: { code?: number }) => void>();

    constructor(url: string, protocols: string[]) {
      this.url = url;
      this.protocols = protocols;
      StubSocket.instances.push(this);
    }

    addEventListener(type: string, listener: (event: { code?: number }) => void) {
      this.listeners.set(type, listener);
    }

    emit(type: 'open' | 'message' | 'close', event: { code?: number } = {}) {
      this.listeners.get(type)?.(event);
    }

    close() {
      this.isClosed = true;
    }
  };
}
