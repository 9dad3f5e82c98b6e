import type { Page } from 'playwright-core';

import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';

const EMAIL = 'sanne@vandalen.example';
const PRO_UNTIL = '2027-04-11T09:41:00.000Z';
const CODE_LABEL = 'Code van zes cijfers';
/** Every request to this address is intercepted. */
const SERVER_URL = 'http://server.invalid';
const SYNC_STATE = { counters: [], checkpoint: null, proUntil: PRO_UNTIL };
const EMPTY_PAGE = { ...SYNC_STATE, records: [], cursor: '1', hasMore: false, remainingCount: 0 };

type Reply = { status?: number; json: unknown } | 'unreachable' | 'hangs';
type Handlers = Record<string, (body: { records: unknown[] }) => Reply>;

function buildError(status: number, code: string): Reply {
  return { status, json: { errors: [{ code }] } };
}

function acceptPush({ records }: { records: unknown[] }): Reply {
  return { json: { ...SYNC_STATE, results: records.map(() => ({ outcome: 'accepted' })) } };
}

/** Returns the handlers by path, which a scenario may replace. */
async function stubServer(page: Page, proUntil: string | null = PRO_UNTIL): Promise<Handlers> {
  const account = { id: 'account', email: EMAIL, proUntil };
  const handlers: Handlers = {
    '/auth/request': () => ({ json: {} }),
    '/auth/verify': () => ({ json: { token: 'token', account } }),
    '/account': () => ({ json: account }),
    '/sync/pull': () => (proUntil ? { json: EMPTY_PAGE } : buildError(403, 'pro_required')),
    '/sync/push': acceptPush,
  };
  await page.routeWebSocket(/sync\/live/, () => undefined);
  await page.route(`${SERVER_URL}/**`, async (route) => {
    const request = route.request();
    const reply = handlers[new URL(request.url()).pathname]?.(request.postDataJSON());
    if (reply === 'hangs') return;
    await (!reply || reply === 'unreachable' ? route.abort() : route.fulfill(reply));
  });
  return handlers;
}

async function signIn({ fill, tap }: ScenarioContext): Promise<void> {
  await fill('E-mailadres', EMAIL);
  await tap('Stuur code');
  await fill(CODE_LABEL, '482 913');
}

/** Marks every local record as synced with `account`. */
async function bindRecords(
  { executeSql }: ScenarioContext,
  account: { accountId: string; email: string },
): Promise<void> {
  const binding = JSON.stringify({ ...account, isProfileSettled: true });
  await executeSql(`replace into settings values ('accountBinding', '${binding}')`);
  await executeSql('delete from pending_changes');
}

const BASE = {
  database: 'sample',
  url: '/account',
  serverUrl: SERVER_URL,
  expectedError: /Failed to load resource/,
} as const;

export const scenarios: Scenario[] = [
  {
    ...BASE,
    name: 'account-sign-in',
    isMainScreen: true,
    async run({ page, capture, fill, tap }) {
      const handlers = await stubServer(page);
      await capture();
      await fill('E-mailadres', 'sanne@vandalen');
      await tap('Stuur code');
      await capture('invalid');
      handlers['/auth/request'] = () => 'unreachable';
      await fill('E-mailadres', EMAIL);
      await tap('Stuur code');
      await capture('unreachable');
      handlers['/auth/request'] = () => ({ json: {} });
      await tap('Stuur code');
      await fill(CODE_LABEL, '482');
      await capture('code');
      handlers['/auth/verify'] = () => buildError(400, 'code_incorrect');
      await page.evaluate(() => window.notuurDev.clock.setNow('2027-03-12T09:45:00Z'));
      await fill(CODE_LABEL, '482913');
      await page.getByText('Stuur een nieuwe code').waitFor();
      await capture('code-incorrect');
    },
  },
  {
    ...BASE,
    name: 'account-delete-data',
    async run(context) {
      await stubServer(context.page);
      await bindRecords(context, { accountId: 'account', email: EMAIL });
      await signIn(context);
      await context.page.getByText('Ingelogd als').waitFor();
      await context.navigate('/delete-data');
      await context.capture();
    },
  },
  {
    ...BASE,
    name: 'account-sync',
    isMainScreen: true,
    async run(context) {
      const { page, capture, tap, executeSql } = context;
      const handlers = await stubServer(page);
      await bindRecords(context, { accountId: 'account', email: EMAIL });
      await signIn(context);
      await page.getByText('Alles is bijgewerkt').waitFor();
      await capture('done');
      await tap('Uitloggen');
      await capture('sign-out');
      await tap('Annuleren');
      await tap('Account verwijderen');
      await capture('delete');
      handlers['/account'] = () => 'unreachable';
      await tap('Definitief verwijderen');
      await capture('delete-failed');
      await tap('Sluiten');

      handlers['/sync/push'] = () => 'unreachable';
      await executeSql(`replace into pending_changes select 'client', id, null from clients`);
      await page.getByText('Server niet bereikbaar').waitFor();
      await capture('failed');
      await page.evaluate(() => window.notuurDev.network.setOnline(false));
      await capture('offline');
      handlers['/sync/push'] = () => buildError(401, 'invalid_token');
      await page.evaluate(() => window.notuurDev.network.setOnline(true));
      await capture('expired');
    },
  },
  {
    ...BASE,
    name: 'account-first-sync',
    database: 'empty',
    async run(context) {
      const handlers = await stubServer(context.page);
      const record = { type: 'unknown', record: { id: 'id' } };
      handlers['/sync/pull'] = () => {
        handlers['/sync/pull'] = () => 'hangs';
        const records = Array.from({ length: 1000 }, () => record);
        return { json: { ...EMPTY_PAGE, records, hasMore: true, remainingCount: 1650 } };
      };
      await signIn(context);
      await context.page.getByRole('progressbar', { name: 'Synchroniseren…' }).waitFor();
      await context.capture();
    },
  },
  {
    ...BASE,
    name: 'account-free',
    async run(context) {
      const { page, capture, tap, navigate } = context;
      const handlers = await stubServer(page, null);
      handlers['/billing/verify'] = () => buildError(409, 'purchase_in_use');
      await signIn(context);
      await capture('locked');
      await tap('Bekijk Notuur Pro');
      await tap('Neem Pro');
      await navigate('/account');
      await capture('unlinked');
      await tap('Aankoop herstellen');
      await capture('transfer');
    },
  },
  {
    ...BASE,
    name: 'account-choice',
    isMainScreen: true,
    async run(context) {
      const { page, capture, tap, executeSql } = context;
      const handlers = await stubServer(page);
      await bindRecords(context, { accountId: 'previous', email: 'sanne@oud.example' });
      await signIn(context);
      await capture('switch');
      await tap(/^Vervangen, /);
      await tap('Vervangen');
      await capture('backup');
      await tap('Annuleren');

      const [row] =
        await executeSql(`select id, email, kvk, vat_id as vatId, street, postcode, city,
        country, vat_status as vatStatus, updated_at as updatedAt from profiles`);
      const changes = { tradeName: 'Sanne van Dalen', iban: 'NL02ABNA0123456789' };
      const record = { ...row, ...changes, defaultRateCents: 9000, logoHash: null };
      handlers['/sync/pull'] = () => ({
        json: { ...EMPTY_PAGE, records: [{ type: 'profile', record }] },
      });
      await tap(/^Samenvoegen, /);
      await tap('Samenvoegen');
      await page.getByText('Van dit apparaat').waitFor();
      await capture('profile');
    },
  },
];
