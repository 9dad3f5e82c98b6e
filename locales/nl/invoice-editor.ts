export const invoiceEditor = {} as const;
