export const units = {
  singular: { hour: 'uur', km: 'km', day: 'dag', piece: 'stuk' },
  plural: { hour: 'uur', km: 'km', day: 'dagen', piece: 'stuks' },
  quantityWithUnit: '{{quantity}} {{unit}}',
  unitPrice: '{{price}} per {{unit}}',
} as const;
