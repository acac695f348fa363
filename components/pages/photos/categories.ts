import type { IconName, Tone } from "@/components/common";

import type { PhotoCategory } from "./services/api";

export const CATEGORY_STYLES: Record<PhotoCategory, { icon: IconName; tone: Tone }> = {
  progress: { icon: "trowel-bricks", tone: "primary" },
  issue: { icon: "triangle-exclamation", tone: "danger" },
  safety: { icon: "helmet-safety", tone: "warning" },
  delivery: { icon: "truck", tone: "neutral" },
  before: { icon: "hourglass-start", tone: "neutral" },
  after: { icon: "circle-check", tone: "success" },
  other: { icon: "ellipsis", tone: "neutral" },
};

export const CATEGORIES = Object.keys(CATEGORY_STYLES) as PhotoCategory[];
