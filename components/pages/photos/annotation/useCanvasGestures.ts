import { useEffect } from "react";
import { useCompetingGestures, usePanGesture, useTapGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";

import { containsPoint, type Point, type Rect, type Size, toImagePoint } from "./geometry";
import type { Shape } from "../services/api";

const MIN_DRAG_DISTANCE = 6;
const ZERO_OFFSET = { x: 0, y: 0 };

export interface CanvasHandlers {
  onDraw: (points: Point[]) => void;
  onMove: (offset: Point) => void;
  onTap: (point: Point) => void;
}

interface CanvasGestureOptions extends CanvasHandlers {
  shapes: Shape[];
  tool: Shape["type"];
  /** A drag that starts inside it moves the selected shape instead of drawing. */
  selectionRect: Rect | undefined;
  scale: number;
  imageSize: Size;
}

/** Tracks a drag on the UI thread, in image pixels, and calls a handler only when it ends. */
export function useCanvasGestures({
  shapes,
  tool,
  selectionRect,
  scale,
  imageSize,
  onDraw,
  onMove,
  onTap,
}: CanvasGestureOptions) {
  const dragMode = useSharedValue<"draw" | "move" | null>(null);
  const activePoints = useSharedValue<Point[]>([]);
  const selectionOffset = useSharedValue<Point>(ZERO_OFFSET);

  // The finished drag stays on screen until `shapes` includes it, so that it does not flicker.
  useEffect(() => {
    scheduleOnUI(() => {
      if (dragMode.get() === null) {
        activePoints.set([]);
        selectionOffset.set(ZERO_OFFSET);
      }
    });
  }, [activePoints, dragMode, selectionOffset, shapes]);

  const panGesture = usePanGesture({
    minDistance: MIN_DRAG_DISTANCE,
    maxPointers: 1,
    onBegin: (event) => {
      "worklet";
      const point = toImagePoint(event, scale, imageSize);
      if (selectionRect && containsPoint(selectionRect, point)) {
        dragMode.set("move");
      } else if (tool !== "text") {
        dragMode.set("draw");
        activePoints.set([point]);
      }
    },
    onUpdate: (event) => {
      "worklet";
      if (dragMode.get() === "move") {
        selectionOffset.set({ x: event.translationX / scale, y: event.translationY / scale });
      } else if (dragMode.get() === "draw") {
        const previousPoints = tool === "pen" ? activePoints.get() : activePoints.get().slice(0, 1);
        activePoints.set([...previousPoints, toImagePoint(event, scale, imageSize)]);
      }
    },
    onDeactivate: () => {
      "worklet";
      if (dragMode.get() === "move") {
        scheduleOnRN(onMove, selectionOffset.get());
      } else if (dragMode.get() === "draw" && activePoints.get().length > 1) {
        scheduleOnRN(onDraw, activePoints.get());
      }
    },
    onFinalize: () => {
      "worklet";
      dragMode.set(null);
    },
  });

  const tapGesture = useTapGesture({
    onActivate: (event) => {
      "worklet";
      scheduleOnRN(onTap, toImagePoint(event, scale, imageSize));
    },
  });

  return { gesture: useCompetingGestures(panGesture, tapGesture), activePoints, selectionOffset };
}
