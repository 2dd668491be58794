import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useCallback, useContext, useDeferredValue } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageColumnContext } from '#src/hooks/use-page-column.js';
import { PaneContext } from '#src/navigation/wide/pane-context.js';
import { scrollProps } from '#src/theme/scroll-props.js';
import { widths } from '#src/theme/tokens.js';

import { FieldScroll } from './field-scroll.jsx';
import { Footer } from './footer.jsx';
import { Header } from './header.jsx';
import { OfflineBanner } from './offline-banner.jsx';

/**
 * The frame of every screen. It pads and spaces a scrolling body, and adds the header with Back, the offline banner and
 * room for the keyboard.
 *
 * @param {object} props
 * @param {string} [props.title]
 * @param {React.ReactNode} [props.subtitle] Text, or a component that gives text.
 * @param {{ icon?: string, label: string, onPress: Function }[]} [props.actions] The header's buttons. One without an icon
 *   shows its label.
 * @param {React.ReactNode} [props.headerContent] Goes below the title, on the `evening` background.
 * @param {boolean} [props.headerless] For a screen inside another, such as a profile tab, which needs no room for the
 *   status bar or the keyboard.
 * @param {boolean} [props.evening] Gives the whole screen the dark background.
 * @param {boolean} [props.scroll] False around a list or a navigator, which scrolls by itself.
 * @param {boolean} [props.fullWidth] In the wide layout, uses the whole pane and not a column of readable width.
 * @param {boolean} [props.narrow] In the wide layout, uses a form's narrower column.
 * @param {React.Ref} [props.scrollRef]
 * @param {object} [props.contentStyle]
 * @param {React.ReactNode} [props.footer] The main Button, which stays in view.
 * @param {() => void} [props.onBack] Replaces going back to the previous route.
 */
export function Screen({
  title,
  subtitle,
  actions,
  headerContent,
  headerless,
  evening,
  scroll = true,
  fullWidth,
  narrow,
  scrollRef,
  contentStyle,
  footer,
  onBack,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const inTabs = tabBarHeight !== undefined;
  const bottom = inTabs ? 0 : insets.bottom;
  const sides = headerless ? null : { paddingLeft: insets.left, paddingRight: insets.right };
  const pane = useContext(PaneContext);
  const column = pane && [
    styles.column,
    !pane.isList && styles.roomy,
    !fullWidth && (narrow ? styles.form : styles.page),
  ];
  const goBack = useCallback(() => navigation.goBack(), [navigation]);
  const back = onBack ?? (navigation && !inTabs && !pane?.isFirst ? goBack : undefined);
  // The body is drawn one render after the header, so that a tap opens the screen quickly. The footer waits with it,
  // because nobody should see a button such as Given before the dose that it is for.
  const ready = useDeferredValue(true, !navigation);
  const body = ready ? children : null;

  // Edge-to-edge Android no longer resizes the window for the keyboard, so both systems need the padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!headerless}
      keyboardVerticalOffset={-bottom}
      style={[styles.screen, evening && styles.evening]}
    >
      {headerless ? null : (
        <View style={[styles.evening, sides, { paddingTop: insets.top }]}>
          {title ? (
            <Header actions={actions} column={column} subtitle={subtitle} title={title} onBack={back}>
              {headerContent}
            </Header>
          ) : null}
          <OfflineBanner />
        </View>
      )}
      <View aria-busy={!ready} style={[styles.body, sides]}>
        {scroll ? (
          <FieldScroll
            ref={scrollRef}
            contentContainerStyle={[styles.scroll, !footer && { paddingBottom: bottom }]}
            {...scrollProps}
          >
            <View style={[styles.content, column, contentStyle]}>{body}</View>
          </FieldScroll>
        ) : (
          <View style={styles.body}>
            <PageColumnContext value={column}>{body}</PageColumnContext>
          </View>
        )}
        <Footer bottom={bottom} column={column} ruled={!evening}>
          {ready ? footer : null}
        </Footer>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  screen: { backgroundColor: colors.page, flex: 1 },
  evening: { backgroundColor: colors.evening },
  body: { flex: 1 },
  scroll: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  column: { alignSelf: 'center', width: '100%' },
  roomy: { paddingHorizontal: spacing.xl },
  page: { maxWidth: widths.page },
  form: { maxWidth: widths.form },
}));
