import { buildHoursWorkbook, type HoursRow } from '@/templates/hours-workbook';

import { readRows } from './support';

const nightShift: HoursRow = {
  date: '2026-03-12',
  clientName: 'Zorggroep De Linde',
  category: null,
  templateName: 'Nachtdienst',
  start: '22:00',
  end: '06:00',
  breakMinutes: 30,
  quantityHundredths: 750,
  unit: 'hour',
  priceCents: 5250,
  description: '=SOM(A1)',
  invoiceNumber: '2026-0007',
};
const administration: HoursRow = {
  ...nightShift,
  clientName: null,
  category: 'administration',
  templateName: null,
  quantityHundredths: 200,
  priceCents: 0,
  invoiceNumber: null,
};

it('writes every field of a billable entry', () => {
  expect(readRows(buildHoursWorkbook([nightShift]), 0)).toEqual([
    {
      Datum: 46_093,
      'Klant of categorie': 'Zorggroep De Linde',
      Sjabloon: 'Nachtdienst',
      Begin: '22:00',
      Eind: '06:00',
      'Pauze (min)': 30,
      Aantal: 7.5,
      Eenheid: 'uur',
      Prijs: 52.5,
      'Bedrag excl. btw': 393.75,
      Omschrijving: '=SOM(A1)',
      Factuur: '2026-0007',
    },
  ]);
});

it('writes a non-billable entry with its category and without a price', () => {
  const [row] = readRows(buildHoursWorkbook([administration]), 0);
  expect(row).toHaveProperty('Klant of categorie', 'Administratie');
  expect(row).not.toHaveProperty('Prijs');
});

it('totals only hours', () => {
  const bytes = buildHoursWorkbook([nightShift, administration, { ...nightShift, unit: 'km' }]);
  expect(readRows(bytes, 1)).toEqual([
    { Soort: 'Declarabele uren', Uren: 7.5 },
    { Soort: 'Niet-declarabele uren', Uren: 2 },
    { Soort: 'Totaal uren', Uren: 9.5 },
  ]);
});
