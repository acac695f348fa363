import { Canvas, DashPathEffect, Group, Rect } from "@shopify/react-native-skia";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useDerivedValue } from "react-native-reanimated";

import { theme } from "@/constants/theme";

import { AnnotationScene, type Scene, ShapeDrawing, Stroke } from "./AnnotationScene";
import { createPathData, getFitScale, getStrokeWidth, type Size } from "./geometry";
import { getTouchRect } from "./shapeLayout";
import { type CanvasHandlers, useCanvasGestures } from "./useCanvasGestures";
import type { ShapeEditor } from "./useShapeEditor";

type AnnotationCanvasProps = CanvasHandlers & { scene: Scene; editor: ShapeEditor; containerSize: Size };

export function AnnotationCanvas({ scene, editor, containerSize, ...handlers }: AnnotationCanvasProps) {
  const { t } = useTranslation();
  const { shapes, selectedShape, tool, color } = editor;
  const { imageSize } = scene;
  const scale = getFitScale(imageSize, containerSize);
  const canvasSize = { width: imageSize.width * scale, height: imageSize.height * scale };
  const strokeWidth = getStrokeWidth(imageSize);
  const selectionRect = selectedShape && getTouchRect(selectedShape, scene);

  const { gesture, activePoints, selectionOffset } = useCanvasGestures({
    shapes,
    tool,
    selectionRect,
    scale,
    imageSize,
    ...handlers,
  });
  const activePathData = useDerivedValue(() => createPathData(tool, activePoints.get(), strokeWidth));
  const selectionTransform = useDerivedValue(() => [
    { translateX: selectionOffset.get().x },
    { translateY: selectionOffset.get().y },
  ]);

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={t("photos.annotation.canvas")} collapsable={false} style={canvasSize}>
        <Canvas style={canvasSize}>
          <Group transform={[{ scale }]}>
            <AnnotationScene scene={scene} shapes={shapes.filter((shape) => shape !== selectedShape)} />
            {selectedShape && selectionRect && (
              <Group transform={selectionTransform}>
                <ShapeDrawing shape={selectedShape} scene={scene} />
                <Rect {...selectionRect} style="stroke" strokeWidth={strokeWidth / 2} color={theme.colors.dark} />
                <Rect {...selectionRect} style="stroke" strokeWidth={strokeWidth / 2} color={theme.colors.surface}>
                  <DashPathEffect intervals={[strokeWidth * 2, strokeWidth]} />
                </Rect>
              </Group>
            )}
            <Stroke pathData={activePathData} color={color} strokeWidth={strokeWidth} />
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
}
