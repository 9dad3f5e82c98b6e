import type { Scenario } from '@/dev/screenshots/scenario';

export const scenarios: Scenario[] = [
  { name: 'startup-migration-failed', database: 'empty', failsMigration: true, isMainScreen: true },
  { name: 'startup-unknown-link', database: 'sample', url: '/bestaat-niet' },
  {
    name: 'startup-render-error',
    database: 'sample',
    expectedError: /JSON/,
    async run({ executeSql, navigate, capture }) {
      await executeSql("replace into settings values ('lastBackupAt', 'not JSON')");
      await navigate('/backup');
      await capture();
    },
  },
];
