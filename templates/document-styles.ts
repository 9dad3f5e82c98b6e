export const FONT_FAMILY = 'Inter';

// Documents have their own colours: they are white A4 in both of the app's themes.
export const ACCENT_COLOR = '#0d3b66';
export const MUTED_COLOR = '#566270';
export const BORDER_COLOR = '#dfe3e8';
const TEXT_COLOR = '#1f2933';

/**
 * iOS prints with WebKit, so page breaks use the `page-break-*` names and no flex container. There
 * (the `@supports` query) the printer sets the page margins, and WebKit would add these to them.
 */
export const DOCUMENT_STYLES = `
  @page{size:A4;margin:18mm 16mm}
  @supports (-webkit-touch-callout:none){@page{margin:0}}
  @page{@bottom-right{content:counter(page) " / " counter(pages);font:8pt ${FONT_FAMILY},sans-serif;color:${MUTED_COLOR}}}
  @page:first{@bottom-right{content:none}}
  *{box-sizing:border-box;margin:0;padding:0}
  html{-webkit-text-size-adjust:none;-webkit-print-color-adjust:exact}
  body{font:9.5pt/1.55 ${FONT_FAMILY},Helvetica,Arial,sans-serif;color:${TEXT_COLOR};word-break:break-word}
  h1,h2,b,th{font-weight:600}
  h1{font-size:25pt;line-height:1.15;letter-spacing:-.02em;color:${ACCENT_COLOR}}
  h2{font-size:12pt}
  small{font-size:8.5pt;color:${MUTED_COLOR}}
  table{width:100%;border-collapse:collapse}
  td,th{text-align:left;vertical-align:baseline}
  thead{display:table-header-group}
  tr,.keep{page-break-inside:avoid}
  .sheet+.sheet{page-break-before:always}
  .columns{table-layout:fixed}
  .columns>*>*>td{vertical-align:top}
  .subtitle{font-size:12pt;color:${MUTED_COLOR}}
  .right,.number{text-align:right}
  .number,.nowrap{white-space:nowrap}
  .number{font-variant-numeric:tabular-nums}
  .text{width:100%;white-space:pre-line}
  .list{margin-top:10mm}
  .list th{font-size:8.5pt;color:${MUTED_COLOR};white-space:nowrap;border-bottom:1px solid ${ACCENT_COLOR}}
  .list td{border-bottom:1px solid ${BORDER_COLOR}}
  .list td,.list th{padding:2mm 0 2mm 5mm}
  .list td:first-child,.list th:first-child{padding-left:0}
  .list small{display:block;line-height:1.45}
  .list .sum{page-break-before:avoid}
  .list .sum td{font-weight:600;color:${ACCENT_COLOR};border-bottom:0}
  @media screen{
    .sheet{width:210mm;min-height:297mm;margin:0 auto;padding:18mm 16mm;background:#fff}
    .sheet+.sheet{margin-top:6mm}
  }
`;
