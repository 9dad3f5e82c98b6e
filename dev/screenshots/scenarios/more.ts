import type { Scenario } from '@/dev/screenshots/scenario';

export const scenarios: Scenario[] = [
  {
    name: 'more-list',
    database: 'sample',
    url: '/more',
    isMainScreen: true,
    async run({ capture, scrollToEnd, tap }) {
      await capture();
      await scrollToEnd();
      await capture('end');
      await tap(/^Privacy/);
      await capture('privacy');
    },
  },
  {
    name: 'more-pro',
    database: 'sample',
    url: '/more',
    async run({ capture, executeSql }) {
      await executeSql(
        `replace into settings values ('accountProUntil', '"2027-04-12T08:00:00.000Z"')`,
      );
      await capture();
    },
  },
  {
    name: 'more-delete-data',
    database: 'sample',
    url: '/more',
    isMainScreen: true,
    async run({ capture, tap, fill }) {
      await tap('Alle gegevens verwijderen');
      await capture();
      await fill(/^Typ VERWIJDER/, 'VERWIJDER');
      await capture('confirmed');
    },
  },
];
