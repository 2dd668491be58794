import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { earlierVersionsOf } from '#domain/notes/note-versions.js';
import { Button } from '#src/components/button.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';

export function EarlierVersions({ note }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const [shown, setShown] = useState(false);
  const versions = earlierVersionsOf(note);
  const count = versions.length;

  if (count === 0) return null;

  return (
    <>
      <Button
        compact
        aria-expanded={shown}
        icon={shown ? 'chevron-up' : 'history'}
        style={styles.toggle}
        title={shown ? t('notes:versions.hide', { count }) : t('notes:versions.show', { count })}
        variant="clear"
        onPress={() => setShown(!shown)}
      />
      {(shown ? versions : []).map(({ text, category, at, authorName, superseded }, index) => (
        <View key={index} accessible style={styles.version}>
          {category ? <Text variant="label">{category}</Text> : null}
          <Text>{text}</Text>
          <Text variant="detail">
            {t(superseded ? 'notes:versions.superseded' : 'notes:versions.replaced', {
              name: authorName,
              time: format.dateTime(at),
            })}
          </Text>
        </View>
      ))}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  toggle: { alignSelf: 'flex-start', marginLeft: -spacing.md },
  version: { backgroundColor: colors.panel, borderRadius: radius.control, gap: spacing.xs, padding: spacing.md },
}));
