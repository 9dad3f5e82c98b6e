import { DOCUMENT_STYLES } from './document-styles';
import { Markup, markup, removeIndentation } from './markup';

/** 210 mm in CSS pixels. A WebView scales a viewport of this width to fit its own. */
const PAGE_WIDTH_PIXELS = 794;

const CONTENT_SECURITY_POLICY = markup`default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:`;

interface DocumentParts {
  title: string;
  /** CSS to add to the shared styles. It is not escaped, so it must hold no user text. */
  styles: string;
  /** Each sheet starts on a new page. */
  sheets: Markup[];
}

export function renderDocument({ title, styles, sheets }: DocumentParts): string {
  return markup`
    <!DOCTYPE html>
    <html lang="nl">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
        <meta name="viewport" content="width=${PAGE_WIDTH_PIXELS}">
        <meta name="format-detection" content="telephone=no">
        <title>${title}</title>
        <style>${new Markup(removeIndentation(DOCUMENT_STYLES + styles))}</style>
      </head>
      <body>${sheets.map((sheet) => markup`<div class="sheet">${sheet}</div>`)}</body>
    </html>`.source;
}

/** Renders each non-empty text on a line of its own. */
export function renderTextLines(texts: (string | false)[]): Markup {
  return markup`${texts.filter(Boolean).map((text) => markup`<p>${text}</p>`)}`;
}
