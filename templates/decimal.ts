import { formatUnsignedDecimal } from '@/domain/decimal';

/** Formats cents or hundredths for machines: `-1234.50`. */
export function formatMachineDecimal(hundredths: number): string {
  return `${hundredths < 0 ? '-' : ''}${formatUnsignedDecimal(hundredths).replace(',', '.')}`;
}
