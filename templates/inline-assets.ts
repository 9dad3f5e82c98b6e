import type { DocumentFonts } from '@/types/platform';
import type { Logo } from '@/types/records';

import { FONT_FAMILY } from './document-styles';
import { markup, type Markup } from './markup';

export interface DocumentAssets {
  fonts: DocumentFonts;
  logo: Logo | null;
}

// Stored invoices contain this tag, so its format must never change.
const LOGO_REFERENCE = /<img class="logo" data-hash="([^"]*)">/;

export function renderLogoReference(hash: string): Markup {
  return markup`<img class="logo" data-hash="${hash}">`;
}

function renderLogo(logo: Logo): Markup {
  return markup`<img class="logo" alt="" src="data:${logo.mimeType};base64,${logo.base64}">`;
}

/** Without `swap`, a page that is printed before the font has loaded has invisible text. */
function renderFontFace(weight: number, base64: string): string {
  return `@font-face{font-family:${FONT_FAMILY};font-weight:${weight};font-display:swap;src:url(data:font/ttf;base64,${base64})}`;
}

/**
 * Makes a document self-contained. It omits a logo whose hash differs from `logo.hash`.
 * Both search patterns start with `<`, which escaped user text never contains.
 */
export function inlineAssets(html: string, { fonts, logo }: DocumentAssets): string {
  const fontFaces = renderFontFace(400, fonts.regular) + renderFontFace(600, fonts.semibold);
  return html
    .replace(LOGO_REFERENCE, (_tag, hash) =>
      logo && logo.hash === hash ? renderLogo(logo).source : '',
    )
    .replace('</head>', () => `<style>${fontFaces}</style></head>`);
}
