import {
  drawAsImage,
  Group,
  Image,
  ImageFormat,
  Path,
  RoundedRect,
  type SkFont,
  type SkImage,
  Text,
} from "@shopify/react-native-skia";
import type { DerivedValue } from "react-native-reanimated";

import { theme } from "@/constants/theme";
import { JPEG_QUALITY_PERCENT } from "@/services/imagePicker";

import { createPathData, getStrokeWidth, type Size } from "./geometry";
import { getLabelRect, LABEL_METRICS } from "./shapeLayout";
import type { Shape } from "../services/api";

export interface Scene {
  image: SkImage;
  imageSize: Size;
  font: SkFont;
}

type StrokeProps = { pathData: string | DerivedValue<string>; color: Shape["color"]; strokeWidth: number };

export function Stroke({ pathData, color, strokeWidth }: StrokeProps) {
  return (
    <Path
      path={pathData}
      color={theme.annotationColors[color]}
      style="stroke"
      strokeWidth={strokeWidth}
      strokeCap="round"
      strokeJoin="round"
    />
  );
}

type ShapeDrawingProps = { shape: Shape; scene: Scene };

export function ShapeDrawing({ shape, scene }: ShapeDrawingProps) {
  const { type, color, points, text = "" } = shape;
  if (type !== "text") {
    const strokeWidth = getStrokeWidth(scene.imageSize);
    return <Stroke pathData={createPathData(type, points, strokeWidth)} color={color} strokeWidth={strokeWidth} />;
  }

  const { baseline, cornerRadius, height, padding } = LABEL_METRICS;
  const rect = getLabelRect(shape, scene);
  const scale = rect.height / height;
  return (
    <Group transform={[{ translateX: rect.x }, { translateY: rect.y }, { scale }]}>
      <RoundedRect
        x={0}
        y={0}
        width={rect.width / scale}
        height={height}
        r={cornerRadius}
        color={theme.annotationColors[color]}
      />
      <Text
        x={padding}
        y={baseline}
        text={text}
        font={scene.font}
        color={color === "red" ? theme.colors.surface : theme.colors.dark}
      />
    </Group>
  );
}

type AnnotationSceneProps = { shapes: Shape[]; scene: Scene };

/** Draws in image pixels, for both the screen and the saved file. */
export function AnnotationScene({ shapes, scene }: AnnotationSceneProps) {
  return (
    <Group>
      <Image image={scene.image} x={0} y={0} {...scene.imageSize} />
      {shapes.map((shape, index) => (
        <ShapeDrawing key={index} shape={shape} scene={scene} />
      ))}
    </Group>
  );
}

/** Returns a base64 JPEG at the image's full size. */
export async function flattenScene(shapes: Shape[], scene: Scene): Promise<string> {
  const image = await drawAsImage(<AnnotationScene shapes={shapes} scene={scene} />, scene.imageSize);
  if (image === null) {
    throw new Error(`drawAsImage returned null for size=${JSON.stringify(scene.imageSize)}`);
  }
  const base64 = image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY_PERCENT);
  image.dispose();
  return base64;
}
