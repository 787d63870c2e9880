export const synonyms = {} as const;
