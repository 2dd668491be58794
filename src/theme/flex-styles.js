import mapValues from 'lodash/mapValues.js';
import { StyleSheet } from 'react-native';

import { spacing } from './tokens.js';

const ALIGNMENTS = ['baseline', 'center', 'flex-end', 'flex-start', 'stretch'];

// The styles for the `gap` and `align` props of Row and Column.
export const gaps = StyleSheet.create(mapValues(spacing, (gap) => ({ gap })));

export const alignments = StyleSheet.create(Object.fromEntries(ALIGNMENTS.map((one) => [one, { alignItems: one }])));
