import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '#src/hooks/use-announcement.js';
import { sentence } from '#src/i18n/sentence.js';
import { useMessage } from '#src/i18n/use-message.js';

import { Icon } from './icon.jsx';
import { Text } from './text.jsx';

/**
 * A control's label above it, and its error and hint below. It serves every kind of control and announces its error,
 * which the label and error of the library's Input do not.
 *
 * @param {object} props
 * @param {string} [props.label]
 * @param {boolean} [props.optional] Says "Optional" beside the label.
 * @param {string} [props.hint]
 * @param {string} [props.error] A translation key or a translated sentence.
 */
export function FieldFrame({ ref, label, optional, hint, error, style, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const problem = useMessage(error);

  useAnnouncement(problem && sentence([label, problem]));

  return (
    <View ref={ref} collapsable={false} style={[styles.frame, style]}>
      {label ? (
        <View style={styles.line}>
          <Text style={styles.words} variant="label">
            {label}
          </Text>
          {optional ? <Text variant="detail">{t('common:optional')}</Text> : null}
        </View>
      ) : null}
      {children}
      {problem ? (
        <View role="alert" style={styles.line}>
          <Icon color="danger" name="alert-circle" size={18} />
          <Text color="danger" style={styles.words} variant="detail">
            {problem}
          </Text>
        </View>
      ) : null}
      {hint ? <Text variant="detail">{hint}</Text> : null}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  frame: { gap: spacing.xs },
  line: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.xs },
  words: { flex: 1 },
}));
