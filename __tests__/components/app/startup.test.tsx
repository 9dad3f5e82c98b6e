import { fireEvent, screen } from 'expo-router/testing-library';

import { createTestDependencies } from '@/__tests__/support/dependencies';
import { addProfile } from '@/__tests__/support/factories';
import { advanceTimers, renderApp } from '@/__tests__/support/render-app';
import { openMemoryDatabase } from '@/dev/stand-ins/database';

describe('a failed migration', () => {
  /** The first migration creates `clients`, so an existing table of that name makes it fail. */
  async function renderWithConflictingTable() {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const database = await openMemoryDatabase();
    database.run("CREATE TABLE clients AS SELECT 'Studio Noord' AS name");
    await renderApp({ dependencies: { ...(await createTestDependencies()), database } });
    return database;
  }

  test('shows a Dutch screen and deletes nothing', async () => {
    const database = await renderWithConflictingTable();

    expect(screen.getByText('Notuur kan niet starten')).toBeOnTheScreen();
    expect(database.all('SELECT name FROM clients')).toEqual([{ name: 'Studio Noord' }]);
  });

  test('keeps the screen when the retry fails too', async () => {
    await renderWithConflictingTable();

    fireEvent.press(screen.getByText('Opnieuw proberen'));
    await advanceTimers();

    expect(screen.getByText('Notuur kan niet starten')).toBeOnTheScreen();
  });

  test('starts the app when the retry succeeds', async () => {
    const database = await renderWithConflictingTable();
    database.run('DROP TABLE clients');

    fireEvent.press(screen.getByText('Opnieuw proberen'));
    await advanceTimers();

    expect(screen.queryByText('Notuur kan niet starten')).not.toBeOnTheScreen();
    expect(database.all('SELECT id FROM clients')).toEqual([]);
  });
});

describe('a render error', () => {
  async function renderWithUnreadableClients() {
    jest.mocked(console.error).mockImplementation(() => {});
    const dependencies = await createTestDependencies();
    addProfile(dependencies);
    dependencies.database.run('ALTER TABLE clients RENAME TO unreadable_clients');
    await renderApp({ dependencies, url: '/clients' });
    return dependencies.database;
  }

  test('shows a Dutch screen', async () => {
    await renderWithUnreadableClients();

    expect(screen.getByText('Er ging iets mis')).toBeOnTheScreen();
  });

  test('returns to the app on retry once the route no longer throws', async () => {
    const database = await renderWithUnreadableClients();
    database.run('ALTER TABLE unreadable_clients RENAME TO clients');

    fireEvent.press(screen.getByText('Opnieuw proberen'));
    await advanceTimers();

    expect(screen.getByLabelText('Facturen')).toBeOnTheScreen();
  });
});
