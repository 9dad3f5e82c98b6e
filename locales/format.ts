import { formatDate } from '@/domain/dates';
import type { RequiredClientField, RequiredProfileField } from '@/domain/invoice/missing-fields';
import { formatEuro } from '@/domain/money';
import { formatQuantity } from '@/domain/quantity';
import type { Template, TimeEntry, Unit } from '@/types/records';

import { t } from './i18n';

/** `6,00 uur`, `64 km`, `0,5 dag`, `1 dag` or `2 dagen`. */
export function formatQuantityWithUnit(hundredths: number, unit: Unit): string {
  const isSingular = hundredths !== 0 && Math.abs(hundredths) <= 100;
  return t('units.quantityWithUnit', {
    quantity: formatQuantity(hundredths, unit),
    unit: isSingular ? t(`units.singular.${unit}`) : t(`units.plural.${unit}`),
  });
}

/** `€ 52,50 per uur` */
export function formatUnitPrice(cents: number, unit: Unit): string {
  return t('units.unitPrice', { price: formatEuro(cents), unit: t(`units.singular.${unit}`) });
}

/** `€ 52,50 per uur · 21% btw` */
export function formatTemplateRate({
  priceCents,
  unit,
  vatRate,
}: Pick<Template, 'priceCents' | 'unit' | 'vatRate'>): string {
  return t('clients.templates.summary', { price: formatUnitPrice(priceCents, unit), vatRate });
}

export function formatHours(hundredths: number): string {
  return formatQuantityWithUnit(hundredths, 'hour');
}

/** Joins the parts that are present: `Nachtdienst · 8,00 uur`. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** `10-03-2026 · 8,00 uur` */
export function formatDatedQuantity({
  date,
  quantityHundredths,
  unit,
}: Pick<TimeEntry, 'date' | 'quantityHundredths' | 'unit'>): string {
  return joinDetails(formatDate(date), formatQuantityWithUnit(quantityHundredths, unit));
}

/** `KvK-nummer, IBAN` */
export function formatFieldNames(fields: (RequiredProfileField | RequiredClientField)[]): string {
  return fields.map((field) => t(`profile.missing.names.${field}`)).join(', ');
}
