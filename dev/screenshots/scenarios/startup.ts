import type { Scenario } from '@/dev/screenshots/scenario';

export const scenarios: Scenario[] = [
  { name: 'startup-migration-failed', database: 'empty', failsMigration: true, isMainScreen: true },
  { name: 'startup-unknown-link', database: 'sample', url: '/bestaat-niet' },
];
