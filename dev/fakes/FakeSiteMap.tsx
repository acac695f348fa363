import { useId, useRef } from "react";
import { type GestureResponderEvent, Pressable, StyleSheet, type ViewInstance } from "react-native";
import Svg, { Defs, Pattern, Rect } from "react-native-svg";

import { GEOFENCE_DIAGRAM_RADIUS, GeofenceDiagram } from "@/components/common/GeofenceDiagram";
import { theme } from "@/constants/theme";
import type { SiteMapProps } from "@/services/location";
import { offsetCoordinates } from "@/utils/coordinates";

const MAP_ORIGIN = { lat: 32.7767, lng: -96.797 };
const ONE_METER_NORTHEAST = offsetCoordinates(MAP_ORIGIN, { northM: 1, eastM: 1 });
const TILE_SIZE_M = 330;
const BLOCK_OFFSETS_M = [0, 110, 220];
const BLOCK_SIZE_M = 96;

/** A generated street grid that stays centered on the pin. A tap moves the pin, as on the real map. */
export function FakeSiteMap({ pin, radiusM, onPinChange }: SiteMapProps) {
  const mapRef = useRef<ViewInstance>(null);
  const patternId = useId();
  const center = pin ?? MAP_ORIGIN;
  const scale = GEOFENCE_DIAGRAM_RADIUS / radiusM;
  const centerEastM = (center.lng - MAP_ORIGIN.lng) / (ONE_METER_NORTHEAST.lng - MAP_ORIGIN.lng);
  const centerNorthM = (center.lat - MAP_ORIGIN.lat) / (ONE_METER_NORTHEAST.lat - MAP_ORIGIN.lat);

  function movePin({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    mapRef.current?.measureInWindow((left, top, width, height) => {
      const offset = { eastM: (pageX - left - width / 2) / scale, northM: (top + height / 2 - pageY) / scale };
      onPinChange?.(offsetCoordinates(center, offset));
    });
  }

  return (
    <Pressable ref={mapRef} testID="site-map" accessible={false} disabled={!onPinChange} onPress={movePin}>
      <GeofenceDiagram pin={pin} radiusM={radiusM}>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <Pattern
              id={patternId}
              patternUnits="userSpaceOnUse"
              x={-(centerEastM % TILE_SIZE_M) * scale}
              y={(centerNorthM % TILE_SIZE_M) * scale}
              width={TILE_SIZE_M * scale}
              height={TILE_SIZE_M * scale}
              viewBox={`0 0 ${TILE_SIZE_M} ${TILE_SIZE_M}`}
            >
              {BLOCK_OFFSETS_M.flatMap((x) =>
                BLOCK_OFFSETS_M.map((y) => (
                  <Rect
                    key={`${x},${y}`}
                    x={x}
                    y={y}
                    width={BLOCK_SIZE_M}
                    height={BLOCK_SIZE_M}
                    rx={6}
                    fill={x + y === 0 ? theme.colors.successTint : theme.colors.divider}
                  />
                )),
              )}
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={theme.colors.tabBar} />
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      </GeofenceDiagram>
    </Pressable>
  );
}
