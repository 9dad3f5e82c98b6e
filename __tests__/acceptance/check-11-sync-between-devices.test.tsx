import { act, screen } from 'expo-router/testing-library';

import { addClient } from '@/__tests__/support/factories';
import { advanceTimers, renderApp, TABLET_WIDTH } from '@/__tests__/support/render-app';
import { buildPullResponse } from '@/__tests__/support/stub-server';
import {
  copyDevice,
  createSyncedDevice,
  listPushedRecords,
} from '@/__tests__/support/sync-fixtures';
import { addSession } from '@/dev/sample-data/account';
import { runSync } from '@/services/sync/run-sync';

test('a client added on the phone appears in the open list on the tablet', async () => {
  const { device: phone, server } = await createSyncedDevice();
  const tablet = await copyDevice(phone);
  await addSession(tablet);
  await renderApp({ dependencies: tablet, url: '/clients', windowWidth: TABLET_WIDTH });
  addClient(phone, { name: 'Bakkerij De Zon' });
  await runSync(phone);
  expect(screen.queryByText('Bakkerij De Zon')).toBeNull();

  server.handlers['GET /sync/pull'] = () =>
    buildPullResponse({ records: listPushedRecords(server) });
  await act(async () => tablet.WebSocket.instances.at(-1)?.emit('message'));
  await advanceTimers(1000);

  expect(screen.getByText('Bakkerij De Zon')).toBeOnTheScreen();
});
