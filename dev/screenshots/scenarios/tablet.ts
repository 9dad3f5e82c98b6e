import type { Scenario } from '@/dev/screenshots/scenario';

const ROWS_BY_TAB = {
  Uren: /Zorggroep De Linde.*11-03-2027$/,
  Facturen: /Zorggroep De Linde.*dagen te laat/,
  Klanten: /^Studio Noorderlicht,/,
  Meer: /^Btw-overzicht,/,
};

/** The narrowest window that shows a list beside its detail. */
const PORTRAIT_VIEWPORT = { width: 768, height: 1024 };

export const scenarios: Scenario[] = [
  {
    name: 'tablet',
    database: 'sample',
    isTabletOnly: true,
    async run({ page, device, tap, capture }) {
      for (const [tab, row] of Object.entries(ROWS_BY_TAB)) {
        await page.setViewportSize(device.viewport);
        await page.getByRole('tab', { name: tab, exact: true }).tap();
        await tap(row);
        await capture(`${tab.toLowerCase()}-landscape`);
        await page.setViewportSize(PORTRAIT_VIEWPORT);
        await capture(`${tab.toLowerCase()}-portrait`);
      }
    },
  },
];
