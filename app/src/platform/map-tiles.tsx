import { Camera, Map, TransformRequestManager } from '@maplibre/maplibre-react-native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface MapTilesProps {
  styleUrl: string;
  lat: number;
  lng: number;
  zoom: number;
  /** Both must keep their identity. */
  onDrawn: () => void;
  onFailure: () => void;
}

// Radar checks this against a key that is restricted to named apps.
TransformRequestManager.addHeader({
  name: 'X-Radar-Mobile-Origin',
  value: Constants.expoConfig?.android?.package ?? '',
});

/** A still map that fills its parent. It is large, so it is imported only when wanted. */
export default function MapTiles({ styleUrl, lat, lng, zoom, onDrawn, onFailure }: MapTilesProps): ReactElement {
  return (
    <Map
      style={StyleSheet.absoluteFill}
      mapStyle={styleUrl}
      // A surface cannot be clipped to round corners.
      androidView="texture"
      attribution={false}
      logo={false}
      onDidFinishLoadingMap={onDrawn}
      onDidFailLoadingMap={onFailure}
    >
      <Camera center={[lng, lat]} zoom={zoom} />
    </Map>
  );
}
