import { LinearProgress } from '@rneui/themed';
import clamp from 'lodash/clamp.js';

import { colors } from '#src/theme/tokens.js';

/**
 * @param {object} props
 * @param {number} props.value
 * @param {number} [props.total]
 * @param {string} [props.label] Without one, screen readers skip the bar, which must illustrate a figure beside it.
 * @param {string} [props.color] A colour token.
 */
export function ProgressBar({ value, total = 100, label, color = 'primary' }) {
  const percent = total ? Math.round(clamp(value / total, 0, 1) * 100) : 0;

  // The value is given in percent because the library rounds its own down, and would say 0 until the bar is full.
  return (
    <LinearProgress
      accessible={Boolean(label)}
      aria-hidden={!label}
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      color={colors[color]}
      value={percent / 100}
    />
  );
}
