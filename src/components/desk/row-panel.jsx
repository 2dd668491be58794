import { makeStyles } from '@rneui/themed';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { IconButton } from '#src/components/icon-button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';

/** All about one row, beside its Table. It takes the focus when it opens, and gives it back when it closes. */
export function RowPanel({ title, onClose, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const panel = useRef(null);
  const opener = useRef(null);

  useEffect(() => {
    opener.current = panel.current.ownerDocument.activeElement;
    panel.current.querySelector('[role=button]').focus();
  }, []);

  function close() {
    opener.current.focus();
    onClose();
  }

  function closeOnEscape(event) {
    if (event.key !== 'Escape') return;
    event.preventDefault();
    close();
  }

  return (
    <View ref={panel} aria-label={title} role="region" style={styles.panel} onKeyDown={closeOnEscape}>
      <Row between style={styles.head}>
        <Text level={2} variant="strong">
          {title}
        </Text>
        <IconButton color="muted" icon="close" label={t('common:close')} onPress={close} />
      </Row>
      <ScrollView contentContainerStyle={styles.body} tabIndex={0}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  panel: { backgroundColor: colors.panel, borderRadius: radius.card, maxWidth: 480, minWidth: 340, width: '34%' },
  head: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingTop: spacing.xs },
  body: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs },
}));
