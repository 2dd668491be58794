import { makeStyles, useTheme } from '@rneui/themed';
import clamp from 'lodash/clamp.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const STROKE = 9;

/**
 * Progress as a ring around its children. React Native Elements has only a bar.
 *
 * @param {object} props
 * @param {number} props.value
 * @param {number} props.total
 * @param {string} props.label What a screen reader says in place of the children.
 * @param {string} [props.color] A colour token.
 * @param {number} [props.size]
 */
export function ProgressRing({ value, total, label, color = 'primary', size = 96, children }) {
  const styles = useStyles();
  const { colors } = useTheme().theme;
  const share = total ? clamp(value / total, 0, 1) : 0;
  const ring = { cx: size / 2, cy: size / 2, r: (size - STROKE) / 2, fill: 'none', strokeWidth: STROKE };
  const length = 2 * Math.PI * ring.r;

  return (
    <View accessible aria-label={label} role="img" style={[styles.ring, { height: size, width: size }]}>
      <View style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Svg height={size} width={size}>
          <Circle {...ring} stroke={colors.neutralTint} />
          {share > 0 ? (
            <Circle {...ring} stroke={colors[color]} strokeDasharray={[share * length, length]} strokeLinecap="round" />
          ) : null}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { transform: [{ rotate: '-90deg' }] },
}));
