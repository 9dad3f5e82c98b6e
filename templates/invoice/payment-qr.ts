import { encodeQR } from 'qr';

import { truncateToBytes } from '@/domain/file-name';
import { sanitizeLine } from '@/domain/text';
import { formatMachineDecimal } from '@/templates/decimal';
import { markup, type Markup } from '@/templates/markup';

export interface CreditTransfer {
  beneficiaryName: string;
  iban: string;
  amountCents: number;
  remittanceText: string;
}

const MAX_NAME_LENGTH = 70;
/** Keeps the payload within EPC069-12's 331 bytes, whatever the name's script. */
const MAX_NAME_BYTES = 210;
const QUIET_ZONE_MODULES = 4;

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

/** Draws each run of dark modules as one horizontal stroke, which keeps the path short. */
function buildRowPath(modules: boolean[], rowIndex: number): string {
  let path = `M0 ${rowIndex}.5`;
  let runStart = 0;
  modules.forEach((isDark, index) => {
    if (modules[index + 1] === isDark) return;
    const runLength = index + 1 - runStart;
    path += isDark ? `h${runLength}` : `m${runLength} 0`;
    runStart = index + 1;
  });
  return path;
}

export function renderPaymentQr(transfer: CreditTransfer): Markup {
  const rows = encodeQR(buildEpcPayload(transfer), 'raw', {
    ecc: 'medium',
    encoding: 'byte',
    border: QUIET_ZONE_MODULES,
  });
  return markup`
    <svg viewBox="0 0 ${rows.length} ${rows.length}" shape-rendering="crispEdges">
      <path stroke="#000" d="${rows.map(buildRowPath).join('')}"/>
    </svg>`;
}
