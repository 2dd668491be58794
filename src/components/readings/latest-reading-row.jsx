import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isOutsideLimits } from '#domain/readings/reading-limits.js';
import { IconButton } from '#src/components/icon-button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';
import { READING_ICONS, typeLabel, valueLabel } from '#src/readings/reading-words.js';

/** One type of reading with its `latest` one, if any. The row opens its chart, and the plus adds one. */
export function LatestReadingRow({ clientId, readingType, latest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const name = typeLabel(t, readingType);
  const outside = Boolean(latest) && isOutsideLimits(latest);
  const lines = latest && [
    valueLabel(t, latest),
    outside && t('readings:outside.chip'),
    `${format.nearDay(latest.at, today)}, ${format.time(latest.at)}`,
  ];

  return (
    <Row>
      <View style={styles.row}>
        <ListRow
          danger={outside}
          detail={lines?.filter(Boolean).join('\n')}
          icon={READING_ICONS[readingType]}
          label={[name, ...(lines ?? [])]}
          title={name}
          onPress={() => navigation.navigate(routes.readingHistory, { clientId, readingType })}
        />
      </View>
      <IconButton
        icon="plus-circle"
        label={t('readings:add', { name: name.toLowerCase() })}
        size={32}
        onPress={() => navigation.navigate(routes.readingEditor, { clientId, readingType })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flex: 1 } });
