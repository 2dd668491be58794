import { useTheme } from '@rneui/themed';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

/**
 * The app's lantern, which screen readers skip. It is white and amber, so it needs the `evening` background.
 *
 * @param {{ size?: number }} props
 */
export function Mark({ size = 96 }) {
  const { colors } = useTheme().theme;

  return (
    <View aria-hidden>
      <Svg height={size} viewBox="0 0 96 96" width={size}>
        <Circle cx={48} cy={52} fill={colors.lamp} opacity={0.08} r={44} />
        <Circle cx={48} cy={52} fill={colors.lamp} opacity={0.1} r={32} />
        <G fill="none" stroke={colors.onEvening} strokeLinecap="round" strokeLinejoin="round" strokeWidth={3.5}>
          <Circle cx={48} cy={13} r={5} />
          <Path d="M28 32l14-12h12l14 12z" fill={colors.onEvening} />
          <Path d="M31 32l5 44h24l5-44" fill={colors.lamp} fillOpacity={0.14} />
          <Path d="M33 77h30M42 83h12" />
        </G>
        <Path d="M48 41c1.5 6 8.5 10.5 8.5 18a8.5 8.5 0 0 1-17 0c0-7 6.5-11 8.5-18z" fill={colors.lamp} />
      </Svg>
    </View>
  );
}
