import { useLingui } from '@lingui/react/macro';
import { MapPin, Navigation } from 'lucide';
import { type ComponentType, type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Config, loadConfig } from '../../api/config';
import { useFormat } from '../../i18n/use-format';
import { openElsewhere, prefersAppleMaps } from '../../platform/device';
import type { MapTilesProps } from '../../platform/map-tiles';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Section } from '../../ui/list';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import { usePalette } from '../../ui/theme';
import { radius } from '../../ui/tokens';

const mapHeight = 180;
const pinSize = 40;

interface Place {
  lat: number;
  lng: number;
}

interface Loaded {
  radar: NonNullable<Config['radar']>;
  MapTiles: ComponentType<MapTilesProps>;
}

async function loadMap(): Promise<Loaded | undefined> {
  const { radar } = await loadConfig();
  return radar && { radar, MapTiles: (await import('../../platform/map-tiles')).default };
}

/** Takes no room until it has been drawn, so with Radar unset or down there is nothing to see. */
function VenueMap(place: Place): ReactNode {
  const { t } = useLingui();
  const { locale } = useFormat();
  const { isDark } = usePalette();
  const [loaded, setLoaded] = useState<Loaded>();
  const [isDrawn, setDrawn] = useState(false);
  const onDrawn = useCallback(() => setDrawn(true), []);
  const onFailure = useCallback(() => setLoaded(undefined), []);
  useEffect(() => void loadMap().then(setLoaded, onFailure), [onFailure]);
  if (!loaded) return null;

  const { radar, MapTiles } = loaded;
  const style = isDark ? 'radar-dark-v1' : 'radar-default-v1';
  const styleUrl = `${radar.url}/maps/styles/${style}?publishableKey=${radar.key}&language=${locale}`;

  return (
    <Column
      gap="xs"
      aria-hidden={!isDrawn}
      style={!isDrawn && { position: 'absolute', width: '100%', bottom: 0, opacity: 0, pointerEvents: 'none' }}
    >
      <View
        accessible
        role="img"
        aria-label={t`Map of the venue’s surroundings`}
        style={{ height: mapHeight, borderRadius: radius.card, overflow: 'hidden' }}
      >
        <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
          <MapTiles {...place} styleUrl={styleUrl} zoom={15} onDrawn={onDrawn} onFailure={onFailure} />
          {/* The map never moves, so the pin's point is its middle. */}
          <View style={{ alignSelf: 'center', marginTop: mapHeight / 2 - pinSize }}>
            <Icon icon={MapPin} ink="danger" size={pinSize} />
          </View>
        </View>
      </View>
      <Text variant="caption" ink="muted" centred>{t`Map © Radar, data © OpenStreetMap contributors`}</Text>
    </Column>
  );
}

export function VenueLocation({ lat, lng }: Place): ReactElement {
  const { t } = useLingui();
  const directions = prefersAppleMaps
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;

  return (
    <Section title={t`Location`}>
      <Button kind="secondary" icon={Navigation} label={t`Directions`} onPress={() => openElsewhere(directions)} />
      <VenueMap lat={lat} lng={lng} />
    </Section>
  );
}
