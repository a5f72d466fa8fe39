export const gestation = {} as const;
