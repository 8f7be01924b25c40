import type { Map, StyleSpecification } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { type ReactElement, useEffect, useRef } from 'react';
import type { MapTilesProps } from './map-tiles';

export default function MapTiles({
  styleUrl,
  lat,
  lng,
  zoom,
  label,
  onMoved,
  onDrawn,
  onFailure,
}: MapTilesProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const leaving = new AbortController();
    let map: Map | undefined;

    async function draw(container: HTMLElement): Promise<void> {
      // The style comes first, so that the library is not downloaded when there is nothing to draw.
      const response = await fetch(styleUrl, { signal: leaving.signal });
      if (!response.ok) return onFailure();
      const style = (await response.json()) as StyleSpecification;
      const maplibre = await import('maplibre-gl');
      if (leaving.signal.aborted) return;

      maplibre.setWorkerUrl(workerUrl);
      map = new maplibre.Map({
        container,
        style,
        center: [lng, lat],
        zoom,
        interactive: Boolean(onMoved),
        dragRotate: false,
        locale: { 'Map.Title': label },
        attributionControl: false,
      });
      map.on('load', onDrawn);
      map.on('moveend', ({ target, originalEvent }) => originalEvent && onMoved?.(target.getCenter().wrap()));
      map.on('error', onFailure);
    }

    draw(frame.current as HTMLElement).catch(() => leaving.signal.aborted || onFailure());
    return () => {
      leaving.abort();
      map?.remove();
    };
  }, [styleUrl, lat, lng, zoom, label, onMoved, onDrawn, onFailure]);

  return <div ref={frame} dir="ltr" style={{ position: 'absolute', inset: 0, touchAction: 'none' }} />;
}
