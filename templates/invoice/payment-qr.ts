import { encodeQR } from 'qr';

import { markup, type Markup } from '@/templates/markup';

import { buildEpcPayload, type CreditTransfer } from './epc-payload';

const QUIET_ZONE_MODULES = 4;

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
