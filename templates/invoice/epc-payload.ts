import { sanitizeLine, truncateToBytes } from '@/domain/text';
import { formatMachineDecimal } from '@/templates/decimal';

export interface CreditTransfer {
  beneficiaryName: string;
  iban: string;
  amountCents: number;
  remittanceText: string;
}

const MAX_NAME_LENGTH = 70;

/** Keeps the payload within EPC069-12's 331 bytes, whatever the name's script. */
const MAX_NAME_BYTES = 210;

function formatBeneficiaryName(name: string): string {
  // A line break would shift every later field of the payload.
  const characters = Array.from(sanitizeLine(name)).slice(0, MAX_NAME_LENGTH);
  return truncateToBytes(characters.join(''), MAX_NAME_BYTES);
}

/** The text of an EPC069-12 QR code, version 002, in UTF-8. */
export function buildEpcPayload(transfer: CreditTransfer): string {
  const bic = '';
  const purposeCode = '';
  const structuredReference = '';
  return [
    'BCD',
    '002',
    '1',
    'SCT',
    bic,
    formatBeneficiaryName(transfer.beneficiaryName),
    transfer.iban,
    `EUR${formatMachineDecimal(transfer.amountCents)}`,
    purposeCode,
    structuredReference,
    transfer.remittanceText,
  ].join('\n');
}
