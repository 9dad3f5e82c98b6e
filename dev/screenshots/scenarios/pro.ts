import type { Page } from 'playwright-core';

import type { Scenario } from '@/dev/screenshots/scenario';

/** Makes the next pick return a wordmark on a transparent background. */
function prepareLogoPick(page: Page): Promise<void> {
  return page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 600, height: 200 });
    const drawing = canvas.getContext('2d')!;
    drawing.fillStyle = '#1F7A6D';
    drawing.roundRect(10, 25, 150, 150, [75, 12, 75, 12]);
    drawing.fill();
    drawing.font = 'bold 74px sans-serif';
    drawing.fillText('Van Dalen', 190, 100, 400);
    drawing.font = '50px sans-serif';
    drawing.fillText('advies', 192, 160);
    const base64 = canvas.toDataURL().split(',')[1];
    const result = { status: 'picked', mimeType: 'image/png', base64 };
    window.notuurDev.resolveNextCall('logoPicker.pickLogo', result);
  });
}

export const scenarios: Scenario[] = [
  {
    name: 'pro-offer',
    database: 'sample',
    url: '/more',
    isMainScreen: true,
    async run({ page, tap, capture, scrollToEnd }) {
      await tap('Notuur Pro');
      await capture();
      await scrollToEnd();
      await capture('end');
      await tap('Aankoop herstellen');
      await capture('nothing-to-restore');
      await tap('Oké');
      await page.evaluate(() => window.notuurDev.billing.setNextPurchaseResult('fails'));
      await tap('Neem Pro');
      await capture('failed');
      await tap('Oké');
      await tap('Neem Pro');
      await capture('active');
    },
  },
  {
    name: 'pro-purchase',
    database: 'sample',
    async run({ page, tap, capture, navigate }) {
      await page.evaluate(() => window.notuurDev.billing.setNextPurchaseResult('cancels'));
      await navigate('/pro');
      await tap('Neem Pro');
      await capture('cancelled');
      await page.evaluate(() => window.notuurDev.billing.setNextPurchaseResult('hangs'));
      await tap('Neem Pro');
      await capture('busy');
    },
  },
  {
    name: 'pro-store',
    database: 'sample',
    url: '/pro',
    billingState: 'unreachable',
    async run({ page, tap, capture, executeSql }) {
      await capture('unreachable');
      await page.evaluate(() => window.notuurDev.hangNextCall('billing.getStatus'));
      await tap('Opnieuw proberen');
      await capture('loading');
      await executeSql(
        `replace into settings values ('accountProUntil', '"2027-04-02T08:00:00Z"')`,
      );
      await capture('through-account');
    },
  },
  { name: 'pro-pending', database: 'sample', url: '/pro', billingState: 'pending' },
  {
    name: 'pro-lapsed',
    database: 'sample',
    url: '/pro',
    billingState: 'lapsed',
    async run({ capture, navigate }) {
      await capture();
      await navigate('/logo');
      await capture('logo');
    },
  },
  { name: 'logo-locked', database: 'sample', url: '/logo' },
  { name: 'logo-no-profile', database: 'empty', url: '/logo', billingState: 'active' },
  {
    name: 'logo',
    database: 'sample',
    url: '/logo',
    billingState: 'active',
    isMainScreen: true,
    async run({ page, tap, capture, executeSql }) {
      await capture('empty');
      await page.evaluate(() =>
        window.notuurDev.resolveNextCall('logoPicker.pickLogo', { status: 'permissionDenied' }),
      );
      await tap('Kies een logo');
      await capture('denied');
      await page.evaluate(() => window.notuurDev.failNextCall('logoPicker.pickLogo'));
      await tap('Kies een logo');
      await capture('unreadable');
      await page.evaluate(() =>
        window.notuurDev.resolveNextCall('logoPicker.pickLogo', {
          status: 'picked',
          mimeType: 'image/png',
          base64: 'A'.repeat(8_000_000),
        }),
      );
      await tap('Kies een logo');
      await capture('too-large');
      await prepareLogoPick(page);
      await tap('Kies een logo');
      await capture('chosen');
      await tap('Logo verwijderen');
      await capture('remove');
      await tap('Annuleren');
      await executeSql('delete from logos');
      await capture('downloading');
    },
  },
];
