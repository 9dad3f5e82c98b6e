export { renderInvoiceUbl } from './invoice-ubl';
export { findMissingUblFields, getUblFieldLabel, type UblField } from './missing-fields';
