export const vatOverview = {} as const;
