import { makeStyles, useTheme } from '@rneui/themed';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '#src/components/button.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Text } from '#src/components/text.jsx';
import { useAction } from '#src/hooks/use-action.js';
import { useAnnouncer } from '#src/hooks/use-announcement.js';
import { useConcealed } from '#src/hooks/use-concealed.js';
import { useServices } from '#src/hooks/use-services.js';
import { widths } from '#src/theme/tokens.js';

import { MuteToastsContext } from './use-no-toasts.js';
import { ToastContext } from './use-toast.js';
import { ToastClearanceContext } from './use-toast-clearance.js';

const BRIEF_MS = 3500;
const LONG_MS = 8000;

/** Shows the messages of useToast over the whole app. React Native Elements has no toast. */
export function ToastProvider({ children }) {
  const styles = useStyles();
  const { clock } = useServices();
  const { sizes } = useTheme().theme;
  const insets = useSafeAreaInsets();
  const concealed = useConcealed();
  const announce = useAnnouncer();
  const [toast, setToast] = useState(null);
  const [clearance, setClearance] = useState(0);
  const isMuted = useRef(false);

  const setMuted = useCallback((muted) => {
    isMuted.current = muted;
    setToast(null);
  }, []);

  const show = useCallback(
    (message, options) => {
      if (isMuted.current) return;
      announce(message);
      setToast({ ...options, message });
    },
    [announce],
  );

  useEffect(() => {
    if (!toast) return undefined;

    return clock.after(toast.onUndo || toast.tone === 'danger' ? LONG_MS : BRIEF_MS, () => setToast(null));
  }, [clock, toast]);

  return (
    <ToastContext value={show}>
      <ToastClearanceContext value={setClearance}>
        <MuteToastsContext value={setMuted}>{children}</MuteToastsContext>
      </ToastClearanceContext>
      <KeyboardAvoidingView behavior="padding" style={styles.host}>
        <View role="status" style={[styles.slot, { marginBottom: Math.max(clearance, sizes.tabBar + insets.bottom) }]}>
          {toast && !concealed ? <Toast {...toast} onClose={() => setToast(null)} /> : null}
        </View>
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

function Toast({ message, tone, onUndo, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const failed = tone === 'danger';
  const undo = useAction(() => {
    onClose();

    return onUndo();
  });

  return (
    <View style={[styles.toast, failed && styles.failed, !onUndo && styles.passive]}>
      <Icon color="onEvening" name={failed ? 'alert-circle-outline' : 'check-circle-outline'} size={22} />
      <Text color="onEvening" style={styles.message}>
        {message}
      </Text>
      {onUndo ? <Button compact title={t('common:undo')} variant="clearLight" onPress={undo.run} /> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  host: {
    bottom: 0,
    justifyContent: 'flex-end',
    left: 0,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: 0,
    top: 0,
  },
  slot: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  toast: {
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: colors.text,
    borderRadius: radius.card,
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: widths.dialog,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    width: '100%',
  },
  failed: { backgroundColor: colors.danger },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingRight: spacing.sm, paddingVertical: spacing.md },
}));
