import type { Period, ProjectSummary } from "../services/api";

export type FigureProps = {
  summary: ProjectSummary;
  period: Period;
};
