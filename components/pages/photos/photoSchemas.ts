import { t } from "i18next";
import { z } from "zod";

import { CATEGORIES } from "./categories";

const MAX_NOTE_LENGTH = 1000;

export const photoDetailsSchema = z.object({
  category: z.string().pipe(z.enum(CATEGORIES, { error: () => t("photos.fields.categoryRequired") })),
  note: z.string().trim().max(MAX_NOTE_LENGTH),
});

export const newPhotoSchema = photoDetailsSchema.extend({ projectId: z.string().min(1) });

export type NewPhotoDetails = z.input<typeof newPhotoSchema>;
