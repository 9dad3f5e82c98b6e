import { MAX_INVOICE_LINE_COUNT, MAX_INVOICE_TOTAL_CENTS, MAX_SEQUENCE } from '@/domain/limits';
import type { InvoiceContent } from '@/types/invoice';

import {
  findMissingClientFields,
  findMissingProfileFields,
  type RequiredClientField,
  type RequiredProfileField,
} from './missing-fields';

/** A reason why an invoice cannot be sent. */
export type InvoiceProblem =
  | { type: 'noLines' }
  | { type: 'tooManyLines' }
  | { type: 'totalTooLarge' }
  | { type: 'numberTaken' }
  | { type: 'sequenceTooLarge' }
  | { type: 'dueDateBeforeInvoiceDate' }
  | { type: 'smallBusinessChargesVat' }
  | { type: 'missingProfileFields'; fields: RequiredProfileField[] }
  | { type: 'missingClientFields'; fields: RequiredClientField[] };

/** Returns the invoice's own problems first, then the fields that other screens must supply. */
export function findInvoiceProblems(
  content: InvoiceContent,
  { isNumberTaken }: { isNumberTaken: boolean },
): InvoiceProblem[] {
  const { lines, zeroRateReason } = content;
  const rowCount = lines.reduce((sum, line) => sum + Math.max(line.entries.length, 1), 0);
  const profileFields = findMissingProfileFields(content.profileSnapshot, zeroRateReason);
  const clientFields = findMissingClientFields(content.clientSnapshot, zeroRateReason);

  const problems: InvoiceProblem[] = [];
  if (rowCount === 0) problems.push({ type: 'noLines' });
  if (rowCount > MAX_INVOICE_LINE_COUNT) problems.push({ type: 'tooManyLines' });
  if (Math.abs(content.totalCents) > MAX_INVOICE_TOTAL_CENTS) {
    problems.push({ type: 'totalTooLarge' });
  }
  if (isNumberTaken) problems.push({ type: 'numberTaken' });
  if (content.sequence > MAX_SEQUENCE) problems.push({ type: 'sequenceTooLarge' });
  if (content.dueDate < content.invoiceDate) problems.push({ type: 'dueDateBeforeInvoiceDate' });
  if (zeroRateReason === 'smallBusiness' && lines.some((line) => line.vatRate !== 0)) {
    problems.push({ type: 'smallBusinessChargesVat' });
  }
  if (profileFields.length > 0) {
    problems.push({ type: 'missingProfileFields', fields: profileFields });
  }
  if (clientFields.length > 0) problems.push({ type: 'missingClientFields', fields: clientFields });
  return problems;
}

/** The problems of the lines as a whole, rather than of one field. */
export const TOTAL_PROBLEM_TYPES = ['noLines', 'tooManyLines', 'totalTooLarge'] as const;

/** Returns the first of `types` that occurs in `problems`. */
export function findProblem<Type extends InvoiceProblem['type']>(
  problems: InvoiceProblem[],
  types: readonly Type[],
): Type | undefined {
  return types.find((type) => problems.some((problem) => problem.type === type));
}
