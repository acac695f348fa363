import Svg, { G, Image, Rect } from "react-native-svg";

import { theme } from "@/constants/theme";
import type { FaceAssets } from "@/dev/face/faceAssets";
import { FRAME_SIZE, mapToFrame, type Scene } from "@/dev/face/frames";
import { PERSONS, PORTRAITS } from "@/dev/face/portraits";

type Props = { scene: Scene; assets: FaceAssets };

function PortraitImage({ scene, assets }: Props) {
  const origin = mapToFrame(scene, { x: 0, y: 0 });
  const xAxis = mapToFrame(scene, { x: 1, y: 0 });
  const [scaledCos, scaledSin] = [xAxis.x - origin.x, xAxis.y - origin.y];
  return (
    <G transform={`matrix(${scaledCos} ${scaledSin} ${-scaledSin} ${scaledCos} ${origin.x} ${origin.y})`}>
      <Image href={assets.getPortraitUri(scene.person)} {...PORTRAITS[scene.person].size} />
    </G>
  );
}

export function FakeCameraPreview({ scene, assets }: Props) {
  const { width, height } = FRAME_SIZE;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="xMidYMid slice">
      {scene.faceCount === 1 && <PortraitImage scene={scene} assets={assets} />}
      {scene.faceCount > 1 &&
        PERSONS.map((person, index) => (
          <Svg
            key={person}
            x={(index * width) / 2}
            width={width / 2}
            height={height}
            viewBox={`${width / 4} 0 ${width / 2} ${height}`}
          >
            <PortraitImage scene={{ ...scene, person, faceWidthRatio: 0.5 }} assets={assets} />
          </Svg>
        ))}
      <Rect {...FRAME_SIZE} fill={theme.colors.text} opacity={1 - scene.brightnessGain} />
    </Svg>
  );
}
