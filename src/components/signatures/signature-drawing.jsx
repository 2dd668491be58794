import { makeStyles, useTheme } from '@rneui/themed';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { PAD } from '#domain/signatures/strokes.js';

const MARGIN = 20;
const BASELINE = PAD.height * 0.75;

/** A signature's stored `path` on its line. The other props are a View's. */
export function SignatureDrawing({ path, label, ...rest }) {
  const styles = useStyles();
  const { colors } = useTheme().theme;

  return (
    <View accessible aria-label={label} role="img" style={styles.paper} {...rest}>
      <View style={styles.ink}>
        <Svg height="100%" viewBox={`0 0 ${PAD.width} ${PAD.height}`} width="100%">
          <Line stroke={colors.control} x1={MARGIN} x2={PAD.width - MARGIN} y1={BASELINE} y2={BASELINE} />
          {path ? (
            <Path
              d={path}
              fill="none"
              stroke={colors.text}
              strokeLinecap="round"
              strokeLinejoin="round"
              strokeWidth={3}
            />
          ) : null}
        </Svg>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  paper: {
    alignSelf: 'center',
    aspectRatio: PAD.width / PAD.height,
    backgroundColor: colors.panel,
    borderColor: colors.control,
    borderRadius: radius.card,
    borderWidth: 1,
    maxWidth: PAD.width,
    userSelect: 'none',
    width: '100%',
  },
  // A touch's position is measured from the view that it lands on, which must be the paper.
  ink: { flex: 1, pointerEvents: 'none' },
}));
