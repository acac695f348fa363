import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/common";

import type { Shape } from "../services/api";

const MAX_SHAPE_COUNT = 100;

export type ShapeEditor = ReturnType<typeof useShapeEditor>;

/** Holds the shapes as a form value, with the tool, the selection and the undo history. */
export function useShapeEditor(initialShapes: Shape[]) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { shapes: initialShapes } });
  const shapes = useWatch({ control: form.control, name: "shapes" });
  // Undo continues into the saved shapes, last first.
  const [history, setHistory] = useState(() => initialShapes.map((_shape, index) => initialShapes.slice(0, index)));
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const [tool, setTool] = useState<Shape["type"]>("arrow");
  const [color, setColor] = useState<Shape["color"]>("red");
  const selectedShape = selectedIndex === undefined ? undefined : shapes[selectedIndex];

  function setShapes(nextShapes: Shape[], nextHistory = [...history, shapes]) {
    form.setValue("shapes", nextShapes, { shouldDirty: true });
    setHistory(nextHistory);
  }

  function addShape(content: Pick<Shape, "points" | "text">) {
    if (shapes.length >= MAX_SHAPE_COUNT) {
      showToast(t("photos.annotation.tooManyShapes", { maxCount: MAX_SHAPE_COUNT }), "error");
      return;
    }
    setShapes([...shapes, { type: tool, color, ...content }]);
    setSelectedIndex(tool === "text" ? shapes.length : undefined);
  }

  function updateSelectedShape(getChanges: (shape: Shape) => Partial<Shape>) {
    if (selectedShape !== undefined) {
      setShapes(shapes.map((shape) => (shape === selectedShape ? { ...shape, ...getChanges(shape) } : shape)));
    }
  }

  return {
    form,
    shapes,
    selectedShape,
    tool,
    color,
    canUndo: history.length > 0,
    addShape,
    updateSelectedShape,
    selectShape: (shape: Shape | undefined) => setSelectedIndex(shape && shapes.indexOf(shape)),
    selectTool: (nextTool: Shape["type"]) => {
      setTool(nextTool);
      setSelectedIndex(undefined);
    },
    selectColor: (nextColor: Shape["color"]) => {
      setColor(nextColor);
      updateSelectedShape(() => ({ color: nextColor }));
    },
    deleteSelectedShape: () => {
      setShapes(shapes.filter((shape) => shape !== selectedShape));
      setSelectedIndex(undefined);
    },
    undoChange: () => {
      setShapes(history.at(-1) ?? shapes, history.slice(0, -1));
      setSelectedIndex(undefined);
    },
  };
}
