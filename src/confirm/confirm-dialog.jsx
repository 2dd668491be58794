import { Dialog, makeStyles, useTheme } from '@rneui/themed';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '#src/components/button.jsx';
import { FieldFrame } from '#src/components/field-frame.jsx';
import { Input } from '#src/components/input.jsx';
import { FieldScroll } from '#src/components/layout/field-scroll.jsx';
import { Text } from '#src/components/text.jsx';
import { useConcealed } from '#src/hooks/use-concealed.js';
import { useServices } from '#src/hooks/use-services.js';
import { scrollProps } from '#src/theme/scroll-props.js';
import { widths } from '#src/theme/tokens.js';

const MAX_REASON = 500;

/** Shows a Question, which use-confirm.js describes, and calls `onAnswer` with the answer. */
export function ConfirmDialog({ title, message, confirmLabel, cancelLabel, danger, reason, choices, onAnswer }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isRoomy = useWindowDimensions().width >= widths.twoPanes;
  const place = useDialogPlace();
  const concealed = useConcealed();
  const [text, setText] = useState(reason?.initial ?? '');
  const [tried, setTried] = useState(false);
  const field = useRef(null);
  const { deskLayout } = useServices();
  const reasonLabel = reason?.label ?? t('common:reason');
  const error = tried ? reasonProblem(text.trim()) : undefined;
  const cancel = () => onAnswer(false);

  function refuse() {
    setTried(true);
    deskLayout?.focusField(field.current);
  }

  function accept() {
    if (!reason) onAnswer(true);
    else if (reasonProblem(text.trim())) refuse();
    else onAnswer(text.trim());
  }

  // The buttons stay in sight below a long message. With a field they scroll too, because the keyboard needs the room.
  const buttons = (
    <View style={[styles.buttons, !reason && styles.pinned, isRoomy && !choices && styles.inLine]}>
      {choices?.map(({ value, label, icon, variant = 'outline' }, index) => (
        <Button key={index} icon={icon} title={label} variant={variant} onPress={() => onAnswer(value)} />
      )) ?? (
        <Button
          dataSet={{ submit: danger ? 'danger' : true }}
          title={confirmLabel ?? t('common:ok')}
          variant={danger ? 'danger' : 'primary'}
          onPress={accept}
        />
      )}
      {cancelLabel === null ? null : (
        <Button compact title={cancelLabel ?? t('common:cancel')} variant="clear" onPress={cancel} />
      )}
    </View>
  );

  // It does not animate, because iOS drops a modal that opens while the one before it is still fading out.
  return (
    <Dialog
      aria-label={title}
      isVisible={!concealed}
      overlayStyle={[place, isRoomy && styles.roomy]}
      onRequestClose={cancel}
    >
      <FieldScroll alwaysBounceVertical={false} contentContainerStyle={styles.content} {...scrollProps}>
        <Text level={2} variant="heading">
          {title}
        </Text>
        {message ? <Text color="muted">{message}</Text> : null}
        {reason ? (
          <FieldFrame ref={field} error={error} hint={reason.hint} label={reasonLabel}>
            <Input
              multiline
              autoFocus={isRoomy}
              invalid={error}
              label={reasonLabel}
              value={text}
              onChangeText={setText}
            />
          </FieldFrame>
        ) : null}
        {reason ? buttons : null}
      </FieldScroll>
      {reason ? null : buttons}
    </Dialog>
  );
}

// Keeps a long question off the system's bars and the sides of the screen.
function useDialogPlace() {
  const { spacing } = useTheme().theme;
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  return {
    marginBottom: insets.bottom + spacing.md,
    marginTop: insets.top + spacing.md,
    width: width - 2 * spacing.xl,
  };
}

function reasonProblem(text) {
  if (!text) return 'validation:required';

  return text.length > MAX_REASON ? 'validation:tooLong' : undefined;
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
  inLine: { alignItems: 'center', flexDirection: 'row-reverse', flexWrap: 'wrap' },
  roomy: { maxWidth: widths.dialog },
  pinned: { paddingBottom: spacing.lg, paddingHorizontal: spacing.xl },
}));
