import type { Appearance } from "@/components/common";

import type { PhotoCategory } from "./services/api";

export const CATEGORY_APPEARANCES: Record<PhotoCategory, Appearance> = {
  progress: { icon: "trowel-bricks", tone: "primary" },
  issue: { icon: "triangle-exclamation", tone: "danger" },
  safety: { icon: "helmet-safety", tone: "warning" },
  delivery: { icon: "truck", tone: "neutral" },
  before: { icon: "hourglass-start", tone: "neutral" },
  after: { icon: "circle-check", tone: "success" },
  other: { icon: "ellipsis", tone: "neutral" },
};

export const CATEGORIES = Object.keys(CATEGORY_APPEARANCES) as PhotoCategory[];
