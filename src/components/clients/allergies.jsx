import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '#src/components/chip.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { sizes } from '#src/theme/tokens.js';

// Roughly the characters that fit on two lines of a small phone with large text.
const SHORT_LIST_LENGTH = 40;

/**
 * A client's allergies as a chip. With `onSeeAll`, a long list is cut to two lines that begin with its count, and a tap
 * calls `onSeeAll`.
 */
export function Allergies({ client: { allergies }, onSeeAll }) {
  const { t } = useTranslation();

  if (!allergies) return <Chip icon="help-circle-outline" label={t('roster:allergies.unknown')} tone="warning" />;
  if (allergies.length === 0) return <Chip icon="check" label={t('roster:allergies.none')} />;

  const list = allergies.join(', ');

  if (!onSeeAll || list.length <= SHORT_LIST_LENGTH)
    return <Chip icon="alert" label={t('roster:allergies.listed', { list })} tone="danger" />;

  const label = t('roster:allergies.counted', { count: allergies.length, list });

  return (
    <Touchable label={label} style={styles.seeAll} onPress={onSeeAll}>
      <Chip icon="alert" label={label} lines={2} tone="danger" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ seeAll: { justifyContent: 'center', maxWidth: '100%', minHeight: sizes.target } });
