import { t } from "i18next";
import type { Control } from "react-hook-form";
import { z } from "zod";

import type { Project } from "@/services/api/types";
import { allowEmptyText, createIntegerSchema, markupSchema } from "@/services/formSchemas";

export const DEFAULT_RADIUS_M = 150;

export const radiusSchema = createIntegerSchema({ min: 50, max: 2000 });
const pinSchema = z.object({ lat: z.number(), lng: z.number() }, { error: () => t("projects.site.pinRequired") });

export const projectSchema = z
  .object({
    name: z.string().trim().min(1).max(120),
    code: z.string().trim().min(1).max(30),
    pin: pinSchema.nullable().pipe(pinSchema),
    radiusM: radiusSchema,
    assignedUserIds: z.array(z.string()),
    shiftStart: z.string(),
    timeZone: z.string(),
    workdays: z.array(z.number()),
    noWorkDates: z.array(z.string()),
    customerName: z.string().trim().max(120),
    customerEmail: allowEmptyText(z.email()).transform((email) => email ?? ""),
    laborMarkupPercent: markupSchema,
    materialMarkupPercent: markupSchema,
    equipmentMarkupPercent: markupSchema,
  })
  .transform(({ pin, ...fields }) => ({ ...fields, siteLat: pin.lat, siteLng: pin.lng }));

export type ProjectFormValues = z.input<typeof projectSchema>;
export type ProjectFields = z.output<typeof projectSchema>;
export type ProjectFieldsProps = { control: Control<ProjectFormValues, unknown, ProjectFields> };

export function getNewProjectValues(timeZone: string): ProjectFormValues {
  return {
    name: "",
    code: "",
    pin: null,
    radiusM: String(DEFAULT_RADIUS_M),
    assignedUserIds: [],
    shiftStart: "07:00",
    timeZone,
    workdays: [1, 2, 3, 4, 5],
    noWorkDates: [],
    customerName: "",
    customerEmail: "",
    laborMarkupPercent: "0",
    materialMarkupPercent: "0",
    equipmentMarkupPercent: "0",
  };
}

export function getProjectValues(project: Project): ProjectFormValues {
  return {
    ...project,
    pin: { lat: project.siteLat, lng: project.siteLng },
    radiusM: String(project.radiusM),
    laborMarkupPercent: String(project.laborMarkupPercent),
    materialMarkupPercent: String(project.materialMarkupPercent),
    equipmentMarkupPercent: String(project.equipmentMarkupPercent),
  };
}
