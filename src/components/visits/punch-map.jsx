import { makeStyles, useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasPin } from '#domain/clients/places.js';
import { punchesOf } from '#domain/visits/punches.js';
import { useServices } from '#src/hooks/use-services.js';
import { PIN_COLORS } from '#src/visits/pin-colors.js';

/**
 * A map of a visit's punches. Each PunchCard gives the same facts in words, so screen readers skip the map and nothing
 * is lost offline.
 */
export function PunchMap({ visit, place }) {
  const styles = useStyles();
  const { colors } = useTheme().theme;
  const { t } = useTranslation();
  const { PinMap } = useServices();
  const pins = punchesOf(visit)
    .filter(({ fix }) => fix)
    .map(({ side, fix: { lat, lng } }) => ({
      id: side,
      lat,
      lng,
      title: t(`history:punch.title.${side}`),
      color: colors[PIN_COLORS[side]],
    }));

  if (pins.length === 0) return null;

  return (
    <View aria-hidden style={styles.frame}>
      <PinMap
        circle={
          hasPin(place) ? { lat: place.lat, lng: place.lng, radiusM: place.radiusM, color: colors.primary } : null
        }
        pins={pins}
        style={styles.map}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: { borderColor: colors.outline, borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  map: { height: 200 },
}));
