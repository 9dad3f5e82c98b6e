import type { Scenario } from '@/dev/screenshots/scenario';

export const scenarios: Scenario[] = [
  {
    name: 'onboarding',
    database: 'empty',
    isMainScreen: true,
    async run({ tap, fill, capture }) {
      await capture('welcome');
      await tap('Ik gebruik Notuur al');
      await capture('existing-user');
      await tap('Sluiten');
      await tap('Aan de slag');
      await fill('Handelsnaam', 'Van Dalen Advies');
      await capture('business');
      await tap('Volgende');
      await capture('registration');
      await tap('Volgende');
      await fill('IBAN', 'NL91 ABNA 0417 1643 01');
      await tap('Begin met uren schrijven');
      await capture('invalid-iban');
    },
  },
  {
    name: 'profile',
    database: 'sample',
    url: '/profile',
    isMainScreen: true,
    async run({ tap, capture, scrollToEnd }) {
      await capture();
      await tap('Kleineondernemersregeling (KOR)');
      await scrollToEnd();
      await capture('end');
      await tap('Opslaan');
      await capture('rerate');
    },
  },
  { name: 'profile-missing-field', database: 'empty', url: '/profile?focus=tradeName' },
];
