export * from './business';
export * from './device';
export * from './entries';
export * from './invoices';
