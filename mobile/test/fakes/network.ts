import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';

interface Fault {
  request: RegExp;
  loses: 'request' | 'reply';
}

const sockets = new Set<Socket>();
let faults: Fault[] = [];
let backendPort: number | null = null;
let connected = true;

function takeFault(chunk: Buffer): Fault | undefined {
  const requestLine = chunk.toString('latin1', 0, 300).split(' HTTP/')[0]!;
  const fault = faults.find(({request}) => request.test(requestLine));
  faults = faults.filter(other => other !== fault);
  return fault;
}

// The app's server address is this relay, so a test can cut the line at an exact moment.
const relay = createServer(app => {
  if (!connected || backendPort === null) return void app.destroy();
  const backend = connect(backendPort, '127.0.0.1');
  let loseReply = false;
  app.on('data', (chunk: Buffer) => {
    const fault = takeFault(chunk);
    if (fault?.loses === 'request') return void app.destroy();
    loseReply ||= fault?.loses === 'reply';
    backend.write(chunk);
  });
  backend.on('data', (chunk: Buffer) => (loseReply ? app.destroy() : app.write(chunk)));
  for (const [socket, other] of [[app, backend] as const, [backend, app] as const]) {
    sockets.add(socket);
    socket.on('error', () => other.destroy());
    socket.on('close', () => {
      sockets.delete(socket);
      other.end();
    });
  }
});

const dropConnections = () => sockets.forEach(socket => socket.destroy());

const nativeState = () => ({type: connected ? 'cellular' : 'none', isConnected: connected});

export const netInfoModule = {
  getCurrentState: async () => nativeState(),
  configure: () => {},
  addListener: () => {},
  removeListeners: () => {},
};

function setConnected(next: boolean): void {
  connected = next;
  if (!next) dropConnections();
  // Looked up each time, to reach an app that was restarted with fresh modules.
  require('react-native').DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState());
}

export const network = {
  open: () => once(relay.listen(0, '127.0.0.1').unref(), 'listening'),
  close(): void {
    dropConnections();
    relay.close();
  },
  serverUrl: () => `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
  /** Null leaves the phone connected and the server out of reach. */
  routeTo(port: number | null): void {
    backendPort = port;
    dropConnections();
  },
  /** Airplane mode, off and on. */
  setConnected,
  /** The pattern is tried on lines such as `POST /transfers`. */
  loseNextRequest: (request: RegExp) => void faults.push({request, loses: 'request'}),
  /** The server does the work, and the app never hears. */
  loseNextReply: (request: RegExp) => void faults.push({request, loses: 'reply'}),
  reset(): void {
    faults = [];
    setConnected(true);
  },
};
