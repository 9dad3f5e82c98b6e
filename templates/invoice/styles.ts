import { MUTED_COLOR, ACCENT_COLOR, BORDER_COLOR } from '@/templates/document-styles';

// The minimum height of `main` puts the footer at the bottom of a one-page invoice. iOS (the
// `@supports` query) prints CSS lengths at its own scale, so there the footer follows the content.
export const INVOICE_STYLES = `
  main{min-height:248mm;padding-bottom:6mm}
  @supports (-webkit-touch-callout:none){@media print{main{min-height:0}}}
  .logo{display:block;max-width:56mm;max-height:20mm;margin:0 0 3mm auto}
  .parties{margin-top:10mm}
  .client{padding-right:8mm}
  .details{width:78mm}
  .details th{font-size:8.5pt;font-weight:400;color:${MUTED_COLOR};white-space:nowrap;padding-right:4mm}
  .details td{text-align:right}
  .totals{width:92mm;margin:4mm 0 0 auto;page-break-before:avoid}
  .totals td{padding:.8mm 0}
  .totals td+td{padding-left:4mm}
  .totals .total td{padding-top:2.5mm;font-size:13pt;font-weight:600;color:${ACCENT_COLOR}}
  .totals tbody+tbody{border-top:1px solid ${ACCENT_COLOR}}
  .totals tbody:first-child:not(:last-child) tr:last-child td{padding-bottom:2.5mm}
  .notice{margin-top:6mm;white-space:pre-line}
  .payment{margin-top:7mm;padding:2mm 2mm 2mm 6mm;border:1px solid ${BORDER_COLOR};border-radius:3mm}
  .payment td{vertical-align:middle}
  .payment .text{padding:2mm 4mm 2mm 0}
  .payment h2{font-size:10.5pt}
  .payment svg{display:block;width:32mm;height:32mm}
  footer{display:flex;justify-content:space-between;padding-top:3mm;border-top:1px solid ${BORDER_COLOR};font-size:8.5pt;color:${MUTED_COLOR};page-break-before:avoid}
`;
