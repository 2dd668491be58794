import { Header as ThemedHeader, makeStyles } from '@rneui/themed';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../button.jsx';
import { IconButton } from '../icon-button.jsx';
import { Text } from '../text.jsx';

// The header never scrolls away, so its already large title grows less than the text below it.
const TITLE_SCALE = 1.2;

/** The top of a Screen, which describes these props. `column` is the wide layout's, and the children go below the title. */
export const Header = memo(function Header({ title, subtitle, actions = [], column, onBack, children }) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View style={[styles.header, column && styles.wide, column]}>
      <ThemedHeader
        centerComponent={
          <>
            <Text color="onEvening" level={1} maxFontSizeMultiplier={TITLE_SCALE} numberOfLines={2} variant="title">
              {title}
            </Text>
            {subtitle ? (
              <Text color="onEveningMuted" numberOfLines={2} variant="detail">
                {subtitle}
              </Text>
            ) : null}
          </>
        }
        containerStyle={[onBack && styles.withBack]}
        leftComponent={
          onBack ? <IconButton color="onEvening" icon="arrow-left" label={t('common:back')} onPress={onBack} /> : null
        }
        rightComponent={
          <>
            {actions
              .filter(Boolean)
              .map((action) =>
                action.icon ? (
                  <IconButton key={action.label} color="onEvening" {...action} />
                ) : (
                  <Button
                    key={action.label}
                    compact
                    title={action.label}
                    variant="clearLight"
                    onPress={action.onPress}
                  />
                ),
              )}
          </>
        }
      />
      {children}
    </View>
  );
});

const useStyles = makeStyles(({ sizes, spacing }) => ({
  header: { gap: spacing.sm, paddingBottom: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  wide: { justifyContent: 'center', minHeight: sizes.wideHeader, paddingBottom: spacing.sm },
  withBack: { marginLeft: -spacing.md },
}));
