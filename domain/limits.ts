/** The server's serializers accept at least these limits: see server/sync/. */
export const MAX_PRICE_CENTS = 9_999_999;
export const MAX_INVOICE_TOTAL_CENTS = 999_999_999;
/** Entries and manual lines together, also when the entries are grouped into fewer lines. */
export const MAX_INVOICE_LINE_COUNT = 2000;
export const MAX_SEQUENCE = 999_999;

export const MIN_TYPED_HOURS_HUNDREDTHS = 25;
export const MAX_HOURS_HUNDREDTHS = 2400;
export const MAX_QUANTITY_HUNDREDTHS = 999_999;
export const MAX_PAYMENT_TERM_DAYS = 365;

/** Entry descriptions, manual line titles and invoice notes. */
export const MAX_DESCRIPTION_LENGTH = 2000;
/** Every other text field. */
export const MAX_SHORT_TEXT_LENGTH = 254;

export const MAX_LOGO_WIDTH_PIXELS = 600;
export const MAX_LOGO_BYTES = 5 * 1024 * 1024;
export const MAX_BACKUP_BYTES = 200 * 1024 * 1024;
