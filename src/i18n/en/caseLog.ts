export const caseLog = {} as const;
