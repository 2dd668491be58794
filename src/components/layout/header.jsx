import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles } from '#src/theme/make-styles.js';

import { IconButton } from '../icon-button.jsx';
import { Text } from '../text.jsx';

// The header never scrolls away, so its already large title grows less than the text below it.
const TITLE_SCALE = 1.2;

export function Header({ title, subtitle, actions = [], onBack, children }) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        {onBack ? (
          <IconButton
            color="onEvening"
            icon="arrow-left"
            label={t('common:back')}
            style={styles.back}
            onPress={onBack}
          />
        ) : null}
        <View style={styles.words}>
          <Text color="onEvening" level={1} maxFontSizeMultiplier={TITLE_SCALE} numberOfLines={2} variant="title">
            {title}
          </Text>
          {subtitle ? (
            <Text color="onEveningMuted" numberOfLines={2} variant="detail">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions.filter(Boolean).map((action) => (
          <IconButton key={action.label} color="onEvening" {...action} />
        ))}
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  header: { gap: spacing.sm, paddingBottom: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  bar: { alignItems: 'center', flexDirection: 'row', marginRight: -spacing.sm, minHeight: sizes.target },
  back: { marginLeft: -spacing.md },
  words: { flex: 1, paddingRight: spacing.sm },
}));
