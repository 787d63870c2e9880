import * as z from "zod/mini";

const amount = z.number().check(z.nonnegative());

/** Where one case stands in the user's revision. Stored, and carried in backups. */
export const studyProgressSchema = z.object({
  dueAt: z.iso.datetime({ offset: true }),
  reviewedAt: z.iso.datetime({ offset: true }),
  stability: amount,
  difficulty: amount,
  reviews: amount,
  lapses: amount,
});

export type StudyProgress = z.infer<typeof studyProgressSchema>;
