export const colors = {
  night: '#0A2C31',
  evening: '#0F3D44',
  eveningRaised: '#24545C',
  onEvening: '#FFFFFF',
  onEveningMuted: '#C3DADD',
  primary: '#14606B',
  primaryTint: '#E2F0F1',
  lamp: '#FFB938',
  page: '#FFFFFF',
  panel: '#F4F7F7',
  text: '#1B2A2D',
  muted: '#526468',
  outline: '#D5DEDF',
  control: '#7A8C8F',
  success: '#17663A',
  successTint: '#E3F3E8',
  warning: '#8A4B00',
  warningTint: '#FDF0D9',
  danger: '#B3261E',
  dangerTint: '#FCE9E7',
  neutralTint: '#EBF0F0',
  scrim: 'rgba(8, 30, 34, 0.55)',
};

// A tone is the name of a text colour, and a background on which that colour has enough contrast.
export const tones = {
  neutral: { color: 'muted', tint: colors.neutralTint },
  primary: { color: 'primary', tint: colors.primaryTint },
  success: { color: 'success', tint: colors.successTint },
  warning: { color: 'warning', tint: colors.warningTint },
  danger: { color: 'danger', tint: colors.dangerTint },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { control: 8, card: 12, round: 999 };

export const sizes = { target: 44, control: 48, button: 52, tabBar: 60, wideHeader: 72 };

// The wide layout. `twoPanes` and `fullMenu` are the least widths of a window that has them.
export const widths = {
  twoPanes: 900,
  fullMenu: 1180,
  menu: 224,
  rail: 92,
  list: { maxWidth: 460, minWidth: 340, width: '35%' },
  page: 920,
  form: 680,
  footer: 400,
  dialog: 480,
};

export const MAX_TEXT_SCALE = 2;

export const type = {
  display: { fontSize: 40, lineHeight: 48, fontWeight: '700', fontVariant: ['tabular-nums'] },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  figure: { fontSize: 26, lineHeight: 32, fontWeight: '700', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
};
