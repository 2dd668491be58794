// The look of each React Native Elements component that the app uses. A function gets the component's props, including
// those that our wrapper in src/components/ adds, such as `variant`.
import { Platform } from 'react-native';

import { pressFeedback } from './press-feedback.js';
import { colors, MAX_TEXT_SCALE, radius, sizes, spacing, tones, type } from './tokens.js';

export const ICON_TYPE = 'material-design';

/** `ink` names the colour of a button's title and icon. */
export const buttonVariants = {
  primary: { ink: 'onEvening', fill: colors.primary },
  outline: { ink: 'primary', fill: colors.page, outlined: true },
  danger: { ink: 'onEvening', fill: colors.danger },
  dangerOutline: { ink: 'danger', fill: colors.page, outlined: true },
  clear: { ink: 'primary', fill: 'transparent' },
  light: { ink: 'evening', fill: colors.page },
  clearLight: { ink: 'onEvening', fill: 'transparent' },
};

/** The bordered box of an Input, which a Select shares. */
export const fieldBox = ({ focused, invalid }) => [
  {
    alignItems: 'center',
    backgroundColor: colors.panel,
    borderColor: colors.control,
    borderRadius: radius.control,
    borderWidth: 1,
    flexDirection: 'row',
    minHeight: sizes.control,
  },
  focused && {
    backgroundColor: colors.page,
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid && { borderColor: colors.danger, outlineColor: colors.danger },
];

// The library names a font family on Android, and Android draws weight 600 of a named family as regular.
const lettering = (variant, ink) => ({ ...type[variant], color: colors[ink], fontFamily: undefined });

// The library clips its controls to contain a ripple, which would also cut off a keyboard's focus ring.
const UNCLIPPED = { overflow: 'visible' };

const Text = ({ variant, ink, center, tabular }) => ({
  maxFontSizeMultiplier: MAX_TEXT_SCALE,
  style: [lettering(variant, ink), center && { textAlign: 'center' }, tabular && { fontVariant: ['tabular-nums'] }],
});

const Icon = ({ disabled, onPress }) => ({
  type: ICON_TYPE,
  containerStyle: UNCLIPPED,
  disabledStyle: { backgroundColor: 'transparent' },
  iconProps: { 'aria-hidden': true },
  // The library calls every icon a button, even one that cannot be pressed.
  ...(onPress
    ? pressFeedback(disabled, { height: sizes.target, justifyContent: 'center', width: sizes.target })
    : { accessibilityRole: undefined, 'aria-hidden': true }),
});

// Shared by Button and Chip. A disabled one keeps its colours and is dimmed, where the library would turn it grey.
const buttonLook = ({ disabled, face, title }) => ({
  ...pressFeedback(disabled),
  buttonStyle: { minWidth: sizes.target, ...face },
  containerStyle: UNCLIPPED,
  disabledStyle: face,
  disabledTitleStyle: title,
  titleProps: { maxFontSizeMultiplier: MAX_TEXT_SCALE },
  titleStyle: { ...title, flexShrink: 1, paddingHorizontal: 0, paddingVertical: 0 },
});

function Button({ variant, compact, disabled }) {
  const { ink, fill, outlined } = buttonVariants[variant];
  const face = {
    backgroundColor: fill,
    borderColor: colors[ink],
    borderRadius: radius.control,
    borderWidth: outlined ? 1 : 0,
    gap: compact ? spacing.xs : spacing.sm,
    minHeight: compact ? sizes.target : sizes.button,
    paddingHorizontal: compact ? spacing.md : spacing.lg,
    paddingVertical: spacing.sm,
  };

  return buttonLook({ disabled, face, title: lettering('strong', ink) });
}

const CHIP_SHAPES = {
  pill: { borderRadius: sizes.target / 2, paddingHorizontal: spacing.lg },
  square: { minHeight: sizes.control, paddingHorizontal: 0 },
  segment: { backgroundColor: 'transparent', borderWidth: 0, paddingHorizontal: spacing.sm, paddingVertical: 0 },
};

function Chip({ shape, chosen, ink }) {
  const face = {
    backgroundColor: colors.page,
    borderColor: colors.control,
    borderRadius: radius.control,
    borderWidth: 1,
    gap: spacing.xs,
    minHeight: sizes.target,
    paddingVertical: spacing.xs,
    ...CHIP_SHAPES[shape],
    ...(chosen && { backgroundColor: colors.primary, borderColor: colors.primary }),
  };

  return buttonLook({ face, title: { ...lettering('label', ink), textAlign: shape === 'pill' ? 'left' : 'center' } });
}

const ATTENTION_DOT = {
  backgroundColor: colors.danger,
  borderColor: colors.page,
  borderRadius: radius.round,
  borderWidth: 2,
  height: 12,
  width: 12,
};

// With a value it is a status chip, and without one the dot on a tab.
function Badge({ value, tone }) {
  if (!value) return { badgeStyle: ATTENTION_DOT };

  return {
    // The outer row keeps the chip from stretching in a column.
    containerStyle: { flexDirection: 'row', maxWidth: '100%' },
    badgeStyle: {
      backgroundColor: tones[tone].tint,
      borderRadius: radius.card,
      borderWidth: 0,
      flexDirection: 'row',
      flexShrink: 1,
      gap: spacing.xs,
      height: 'auto',
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs / 2,
    },
  };
}

function Card({ tone }) {
  const fill = tone === 'evening' ? colors.evening : tones[tone]?.tint;

  return {
    containerStyle: {
      backgroundColor: fill ?? colors.page,
      borderColor: fill ?? colors.outline,
      borderRadius: radius.card,
      elevation: 0,
      margin: 0,
      padding: 0,
      shadowOpacity: 0,
    },
    wrapperStyle: { gap: spacing.sm, padding: spacing.lg },
  };
}

const Nothing = () => null;

const Input = ({ focused, invalid, multiline, rightIcon }) => ({
  // FieldFrame shows and announces the error, for every kind of field alike.
  ErrorComponent: Nothing,
  containerStyle: { paddingHorizontal: 0, width: 'auto' },
  inputContainerStyle: fieldBox({ focused, invalid }),
  inputStyle: [
    {
      alignSelf: 'stretch',
      color: colors.text,
      fontSize: type.body.fontSize,
      minWidth: 0,
      outlineStyle: 'solid',
      outlineWidth: 0,
      paddingLeft: spacing.md,
      paddingRight: rightIcon ? 0 : spacing.md,
      paddingVertical: spacing.sm,
    },
    multiline && { maxHeight: 220, minHeight: 104, paddingTop: spacing.md, textAlignVertical: 'top' },
  ],
  leftIconContainerStyle: { marginLeft: spacing.md, marginRight: -spacing.xs, marginVertical: 0, paddingRight: 0 },
  maxFontSizeMultiplier: MAX_TEXT_SCALE,
  placeholderTextColor: colors.muted,
  rightIconContainerStyle: {
    flexDirection: 'row',
    height: 'auto',
    marginVertical: 0,
    maxWidth: '60%',
    paddingRight: 0,
  },
});

const ListItem = ({ disabled, onPress }) => ({
  ...(onPress && pressFeedback(disabled)),
  containerStyle: {
    backgroundColor: 'transparent',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
});

export const components = {
  Badge,
  Button,
  Card,
  Chip,
  Icon,
  Input,
  ListItem,
  Text,
  Avatar: { rounded: true, containerStyle: { alignItems: 'center', backgroundColor: colors.primaryTint } },
  CheckBox: {
    containerStyle: { backgroundColor: 'transparent', margin: 0, marginLeft: 0, marginRight: 0, padding: 0 },
    wrapperStyle: { gap: spacing.md, minHeight: sizes.button, paddingVertical: spacing.sm },
  },
  Dialog: {
    backdropStyle: { backgroundColor: colors.scrim },
    navigationBarTranslucent: true,
    overlayStyle: {
      backgroundColor: colors.page,
      borderRadius: radius.card,
      elevation: 0,
      flexShrink: 1,
      maxWidth: 360,
      padding: 0,
      shadowOpacity: 0,
    },
    // The backdrop is an unnamed Pressable, on which neither a screen reader nor a keyboard should stop.
    pressableProps: { accessible: false, 'aria-hidden': true, focusable: false, inert: true },
    statusBarTranslucent: true,
  },
  Divider: { color: colors.outline, width: 1 },
  Header: {
    backgroundColor: colors.evening,
    centerContainerStyle: {
      alignItems: 'stretch',
      justifyContent: 'center',
      minHeight: sizes.target,
      paddingLeft: 0,
      paddingRight: spacing.sm,
    },
    containerStyle: { borderBottomWidth: 0, marginRight: -spacing.sm, paddingHorizontal: 0, paddingVertical: 0 },
    // Screen keeps clear of the system's bars, and the app sets the status bar once.
    edges: { bottom: 'off', left: 'off', right: 'off', top: 'off' },
    hideStatusBar: true,
    leftContainerStyle: { justifyContent: 'center' },
    placement: 'left',
    rightContainerStyle: { alignItems: 'center', flexDirection: 'row' },
  },
  LinearProgress: {
    animation: false,
    style: { borderRadius: radius.round, height: spacing.sm },
    trackColor: colors.neutralTint,
  },
  ListItemContent: { style: { alignItems: 'stretch' } },
  Switch: {
    ios_backgroundColor: colors.control,
    thumbColor: colors.panel,
    trackColor: { false: colors.control, true: colors.primary },
    ...Platform.select({ web: { activeThumbColor: colors.panel } }),
  },
};
