import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { theme } from "@/constants/theme";

import { AnnotationCanvas } from "./AnnotationCanvas";
import type { Scene } from "./AnnotationScene";
import { downsamplePoints, type Point, type Size, translatePoints } from "./geometry";
import { LabelSheet } from "./LabelSheet";
import { SelectionBar } from "./SelectionBar";
import { findShapeAtPoint } from "./shapeLayout";
import type { ShapeEditor } from "./useShapeEditor";

type AnnotationWorkspaceProps = { scene: Scene; editor: ShapeEditor };

export function AnnotationWorkspace({ scene, editor }: AnnotationWorkspaceProps) {
  const [containerSize, setContainerSize] = useState<Size>();
  const [newLabelPoint, setNewLabelPoint] = useState<Point>();
  const [isEditingLabel, setIsEditingLabel] = useState(false);
  const { shapes, selectedShape, tool } = editor;

  // The text tool selects only labels, so that a new one can be placed on an arrow or inside a rectangle.
  function handleTap(point: Point) {
    const candidates = shapes.filter(({ type }) => tool !== "text" || type === "text");
    const shape = findShapeAtPoint(candidates, point, scene);
    editor.selectShape(shape === selectedShape ? undefined : shape);
    if (tool === "text" && shape === undefined && selectedShape === undefined) {
      setNewLabelPoint(point);
    }
  }

  return (
    <>
      <View style={styles.container} onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}>
        {containerSize && (
          <AnnotationCanvas
            scene={scene}
            editor={editor}
            containerSize={containerSize}
            onDraw={(points) => editor.addShape({ points: downsamplePoints(points) })}
            onMove={(offset) =>
              editor.updateSelectedShape(({ points }) => ({ points: translatePoints(points, offset, scene.imageSize) }))
            }
            onTap={handleTap}
          />
        )}
      </View>
      <SelectionBar editor={editor} onEditText={() => setIsEditingLabel(true)} />
      {newLabelPoint && (
        <LabelSheet
          onSubmit={(text) => editor.addShape({ points: [newLabelPoint], text })}
          onClose={() => setNewLabelPoint(undefined)}
        />
      )}
      {isEditingLabel && (
        <LabelSheet
          initialText={selectedShape?.text}
          onSubmit={(text) => editor.updateSelectedShape(() => ({ text }))}
          onClose={() => setIsEditingLabel(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    marginHorizontal: -theme.spacing.lg,
  },
});
