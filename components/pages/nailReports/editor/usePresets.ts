import { randomUUID } from "expo-crypto";

import { useUserRecord } from "@/services/storage/userRecords";

import type { NailItem, ReportContent } from "../services/api";
import { formatInches } from "../spacing";
import type { ItemValues } from "./reportValues";

type Position = Pick<NailItem, "assembly" | "spacingType">;

interface StoredPresets {
  /** Most recently used first. */
  fasteners: string[];
  spacingsIn: Record<string, number | null>;
}

// Length × shank diameter, since "8d" alone is ambiguous. Not translated, so that they match the drawings.
const STANDARD_FASTENERS = [
  "8d common (2.5 × 0.131 in)",
  "8d box (2.5 × 0.113 in)",
  "10d common (3 × 0.148 in)",
  "10d box (3 × 0.128 in)",
  "6d common (2 × 0.113 in)",
  "16d common (3.5 × 0.162 in)",
  "Framing gun nail (3 × 0.131 in)",
  "RSRS-01 ring shank (2.375 × 0.113 in)",
] as const;

const STANDARD_SPACINGS_IN: Record<Position["assembly"], Record<Position["spacingType"], number>> = {
  wall: { edge: 6, field: 12 },
  shear_wall: { edge: 4, field: 12 },
  roof: { edge: 6, field: 6 },
  floor: { edge: 6, field: 12 },
};

const MAX_STORED_FASTENER_COUNT = 10;
const EMPTY_PRESETS: StoredPresets = { fasteners: [], spacingsIn: {} };

function getPositionKey({ assembly, spacingType }: Position): string {
  return `${assembly}.${spacingType}`;
}

/** Common fasteners and spacings, overridden by what this user last entered on the project. */
export function usePresets(projectId: string) {
  const [stored = EMPTY_PRESETS, saveStored] = useUserRecord<StoredPresets>(`nailPresets.${projectId}.v1`);
  const fasteners = [...new Set([...stored.fasteners, ...STANDARD_FASTENERS])];

  function getSpacingText(position: Position): string {
    const standardSpacingIn = STANDARD_SPACINGS_IN[position.assembly][position.spacingType];
    return formatInches(stored.spacingsIn[getPositionKey(position)] ?? standardSpacingIn);
  }

  /** Returns an unmeasured item with the specification of `previousItem`. */
  function createItem(previousItem?: ItemValues): ItemValues {
    const position: Position = { assembly: "wall", spacingType: "edge" };
    const specification = previousItem ?? {
      ...position,
      fastener: stored.fasteners[0] ?? STANDARD_FASTENERS[0],
      specSpacingIn: getSpacingText(position),
    };
    return {
      ...specification,
      itemId: randomUUID(),
      observedSpacingIn: "",
      chosenResult: null,
      note: "",
      photoIds: [],
    };
  }

  function savePresets(items: ReportContent["items"]): Promise<void> {
    const usedFasteners = items
      .map(({ fastener }) => fastener)
      .filter(Boolean)
      .reverse();
    const usedSpacingsIn = Object.fromEntries(items.map((item) => [getPositionKey(item), item.specSpacingIn]));
    return saveStored({
      fasteners: [...new Set([...usedFasteners, ...stored.fasteners])].slice(0, MAX_STORED_FASTENER_COUNT),
      spacingsIn: { ...stored.spacingsIn, ...usedSpacingsIn },
    });
  }

  return { fasteners, getSpacingText, createItem, savePresets };
}
