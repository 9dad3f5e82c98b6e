import type { Scenario } from '@/dev/screenshots/scenario';

export const scenarios: Scenario[] = [
  {
    name: 'vat-overview',
    database: 'sample',
    url: '/more',
    isMainScreen: true,
    async run({ page, capture, scrollToEnd, tap }) {
      await tap(/^Btw-overzicht/);
      await tap('2026');
      await capture();
      await scrollToEnd();
      await capture('end');
      await tap(/^jul – sep/);
      await capture('quarter');
      await tap('Sluiten');
      await page.evaluate(() => window.notuurDev.failNextCall('printer.printToPdf'));
      await tap('PDF');
      await capture('export-failed');
    },
  },
  {
    name: 'vat-small-business',
    database: 'sample',
    url: '/vat-overview',
    async run({ page, capture, executeSql, tap }) {
      await executeSql("update profiles set vat_status = 'smallBusiness'");
      await capture();
      await page.evaluate(() => window.notuurDev.clock.setNow('2026-12-31T09:00:00Z'));
      await tap('2026');
      await capture('exceeded');
    },
  },
  {
    name: 'vat-empty',
    database: 'sample',
    url: '/vat-overview',
    async run({ page, capture, tap }) {
      await page.evaluate(() => window.notuurDev.clock.setNow('2028-01-05T09:00:00Z'));
      await tap('2026');
      await tap('2028');
      await capture();
    },
  },
  {
    name: 'handover',
    database: 'sample',
    url: '/more',
    isMainScreen: true,
    async run({ page, capture, executeSql, tap }) {
      await tap(/^Voor je boekhouder/);
      await capture();
      await tap('Q4');
      await capture('empty');
      await tap('Q1');
      // Sent invoices are locked, and no sample client lacks a KvK number.
      await executeSql('drop trigger invoices_lock_content');
      await executeSql(
        "update invoices set client_snapshot = json_set(client_snapshot, '$.kvk', '') where sequence < 3",
      );
      await executeSql("update clients set kvk = ''");
      await tap('Zipbestand delen');
      await page.getByText('Toch delen').waitFor();
      await capture('omissions');
      await tap('Sluiten');
      await page.evaluate(() => window.notuurDev.hangNextCall('printer.printToPdf'));
      await tap('Zipbestand delen');
      await capture('busy');
    },
  },
];
