import { addEntry } from '@/__tests__/support/factories';
import { buildErrorResponse, buildPullResponse } from '@/__tests__/support/stub-server';
import { createSyncedDevice, listPushedRecords } from '@/__tests__/support/sync-fixtures';
import { signOut } from '@/services/account/sign-out';
import { saveSetting } from '@/services/save-setting';
import { SyncEngine } from '@/services/sync/sync-engine';

const SEND_TIMEOUT_MS = 2500;
const DEBOUNCE_MS = 100;
const HOUR_MS = 60 * 60 * 1000;

async function startEngine() {
  const fixture = await createSyncedDevice();
  jest.useFakeTimers();
  const onStatusChange = jest.fn();
  const engine = new SyncEngine(fixture.device, onStatusChange);
  const stopEngine = engine.start();
  await jest.advanceTimersByTimeAsync(0);
  fixture.server.requests.length = 0;

  return {
    ...fixture,
    engine,
    stopEngine,
    sockets: fixture.device.WebSocket.instances,
    getPhase: () => onStatusChange.mock.lastCall[0].phase,
    countPulls: () => fixture.server.listRequests('GET /sync/pull').length,
  };
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('pushes edits in quick succession as one batch', async () => {
  const { device, server, client } = await startEngine();

  addEntry(device, client);
  addEntry(device, client);
  await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);

  expect(server.listRequests('POST /sync/push')).toHaveLength(1);
  expect(listPushedRecords(server)).toHaveLength(2);
});

test('makes no request while nothing changes', async () => {
  const { server } = await startEngine();

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(server.requests).toEqual([]);
});

test('pushes an edit that was saved during the pull', async () => {
  const { device, server, client, engine } = await startEngine();
  server.handlers['GET /sync/pull'] = jest
    .fn(() => buildPullResponse())
    .mockImplementationOnce(() => {
      addEntry(device, client);
      return buildPullResponse();
    });

  await engine.syncNow();
  await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);

  expect(listPushedRecords(server)).toHaveLength(1);
});

test('merges the requests that arrive during a run into one next run', async () => {
  const { engine, countPulls } = await startEngine();

  await Promise.all([engine.syncNow(), engine.syncNow(), engine.syncNow()]);

  expect(countPulls()).toBe(2);
});

test('waits while offline and pushes on reconnect', async () => {
  const { device, server, client, getPhase } = await startEngine();
  device.network.setOnline(false);
  addEntry(device, client);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect([getPhase(), server.requests]).toEqual(['offline', []]);

  device.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect([getPhase(), listPushedRecords(server).length]).toEqual(['idle', 1]);
});

test('doubles the delay after each 503', async () => {
  const { server, engine, getPhase, countPulls } = await startEngine();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  server.handlers['GET /sync/pull'] = () => buildErrorResponse(503, 'store_unavailable');

  await engine.syncNow();
  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000 + 7999);

  expect([getPhase(), countPulls()]).toEqual(['failed', 4]);
});

test('waits for Retry-After', async () => {
  const { server, engine, countPulls } = await startEngine();
  const response = { ...buildErrorResponse(429, 'throttled'), headers: { 'retry-after': '60' } };
  server.handlers['GET /sync/pull'] = () => response;

  await engine.syncNow();
  await jest.advanceTimersByTimeAsync(59_000);

  expect(countPulls()).toBe(1);
});

test('stops after a 401', async () => {
  const { server, engine, sockets, countPulls } = await startEngine();
  server.handlers['GET /sync/pull'] = () => buildErrorResponse(401, 'invalid_token');

  await engine.syncNow();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect([countPulls(), sockets[0]?.isClosed]).toEqual([1, true]);
});

test('stops after a 403, and resumes when the end of Pro changes', async () => {
  const { device, server, engine, getPhase } = await startEngine();
  server.handlers['GET /sync/pull'] = () => buildErrorResponse(403, 'pro_required');
  await engine.syncNow();
  await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);
  server.handlers['GET /sync/pull'] = () => buildPullResponse();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(getPhase()).toBe('proRequired');

  saveSetting(device.database, 'accountProUntil', '2031-01-01T00:00:00.000Z');
  await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);

  expect(getPhase()).toBe('idle');
});

test('pulls on a signal', async () => {
  const { sockets, countPulls } = await startEngine();

  sockets[0]?.emit('message');
  await jest.advanceTimersByTimeAsync(0);

  expect(countPulls()).toBe(1);
});

test('reopens a closed socket, and then pulls', async () => {
  const { sockets, countPulls } = await startEngine();

  sockets[0]?.emit('close');
  await jest.advanceTimersByTimeAsync(2000);
  sockets[1]?.emit('open');
  await jest.advanceTimersByTimeAsync(0);

  expect(countPulls()).toBe(1);
});

test('keeps the token out of the socket URL', async () => {
  const { sockets } = await startEngine();

  expect(sockets[0]).toMatchObject({
    url: 'ws://127.0.0.1:8000/sync/live',
    protocols: ['notuur.bearer', 'sample-token'],
  });
});

test('leaves no timer or socket behind after a sign-out', async () => {
  const { device, client, sockets } = await startEngine();
  addEntry(device, client);

  await signOut(device);
  sockets[0]?.emit('close');

  expect([jest.getTimerCount(), sockets[0]?.isClosed]).toEqual([0, true]);
});

test('syncBeforeSend resolves at its timeout when the server does not respond', async () => {
  const { server, engine } = await startEngine();
  server.handlers['GET /sync/pull'] = () => new Promise(() => undefined);
  const onResolved = jest.fn();

  void engine.syncBeforeSend().then(onResolved);
  await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS);

  expect(onResolved).toHaveBeenCalled();
});

test('stays stopped when a run ends after the stop', async () => {
  const { engine, stopEngine, sockets } = await startEngine();
  const run = engine.syncNow();

  stopEngine();
  await run;
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(sockets.map((socket) => socket.isClosed)).toEqual([true]);
});
