import Constants from "expo-constants";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Circle, type LatLng, Marker, type Region } from "react-native-maps";

import { GeofenceDiagram } from "@/components/common/GeofenceDiagram";
import { StatusChip } from "@/components/common/StatusChip";
import { theme } from "@/constants/theme";
import type { SiteMapProps } from "@/services/location";
import { offsetCoordinates } from "@/utils/coordinates";
import type { Coordinates } from "@/utils/geofence";

const CONTIGUOUS_US_REGION: Region = { latitude: 39, longitude: -97, latitudeDelta: 30, longitudeDelta: 55 };
const REGION_SPAN_IN_RADII = 3;

export function SiteMap(props: SiteMapProps) {
  // Google Maps crashes the app when it mounts without an API key. Apple Maps needs none.
  const hasMapTiles = Platform.OS === "ios" || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return hasMapTiles ? <TiledSiteMap {...props} /> : <GeofenceDiagram pin={props.pin} radiusM={props.radiusM} />;
}

function TiledSiteMap({ pin, radiusM, onPinChange }: SiteMapProps) {
  const { t } = useTranslation();
  const mapRef = useRef<MapView>(null);
  const isEditable = onPinChange !== undefined;
  const center = pin && { latitude: pin.lat, longitude: pin.lng };
  const region = pin ? getGeofenceRegion(pin, radiusM) : CONTIGUOUS_US_REGION;
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  function movePin({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) {
    onPinChange?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View style={styles.frame}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        scrollEnabled={isEditable}
        zoomEnabled={isEditable}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onPress={movePin}
        // Google Maps reports a tap on a business or landmark here, and not to `onPress`.
        onPoiClick={movePin}
      >
        {center && (
          <>
            <Circle
              center={center}
              radius={radiusM}
              strokeWidth={2}
              strokeColor={theme.colors.primary}
              fillColor={theme.colors.geofence}
            />
            <Marker coordinate={center} pinColor={theme.colors.danger} draggable={isEditable} onDragEnd={movePin} />
          </>
        )}
      </MapView>
      {isEditable && (
        <View style={styles.hint}>
          <StatusChip label={t("forms.mapHint")} icon="hand-pointer" tone="primary" />
        </View>
      )}
    </View>
  );
}

function getGeofenceRegion(pin: Coordinates, radiusM: number): Region {
  const spanM = REGION_SPAN_IN_RADII * radiusM;
  const corner = offsetCoordinates(pin, { northM: spanM, eastM: spanM });
  return {
    latitude: pin.lat,
    longitude: pin.lng,
    latitudeDelta: corner.lat - pin.lat,
    longitudeDelta: corner.lng - pin.lng,
  };
}

const styles = StyleSheet.create({
  frame: { height: theme.heights.map, overflow: "hidden", borderRadius: theme.radii.card },
  hint: { alignItems: "center", padding: theme.spacing.sm, pointerEvents: "none" },
});
