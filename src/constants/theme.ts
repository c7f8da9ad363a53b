export const colors = {
  primary: '#1f3a89',
  primaryPressed: '#182d6b',
  onPrimary: '#ffffff',
  onPrimaryMuted: '#c9d5f7',
  /** A control's fill on the navy header. */
  onPrimaryFill: 'rgba(255, 255, 255, 0.14)',
  primaryContainer: '#e6ecfd',
  /** The shaded face of a drawn crate. */
  primaryShade: '#7f94d6',
  primaryRule: '#c4d4ff',
  primaryTint: '#f3f6fe',
  accent: '#f1c74b',
  success: '#0d7a3e',
  successContainer: '#dff5ea',
  warning: '#7a5a00',
  warningContainer: '#fdf4d7',
  error: '#c10007',
  errorContainer: '#fdeaea',
  text: '#0e172b',
  textSecondary: '#4a5565',
  surface: '#ffffff',
  page: '#fafafd',
  divider: '#e3eaf2',
  inputBorder: '#7d8597',
  disabled: '#eef0f4',
  scrim: 'rgba(14, 23, 43, 0.5)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** The foreground and background of each status colour. */
export const tones = {
  neutral: {color: 'textSecondary', background: 'disabled'},
  info: {color: 'primary', background: 'primaryContainer'},
  success: {color: 'success', background: 'successContainer'},
  warning: {color: 'warning', background: 'warningContainer'},
  error: {color: 'error', background: 'errorContainer'},
} as const satisfies Record<string, {color: ColorName; background: ColorName}>;

export type Tone = keyof typeof tones;

export const fonts = {regular: 'Roboto_400Regular', medium: 'Roboto_500Medium', bold: 'Roboto_700Bold'} as const;

export const textSizes = {
  caption: {fontSize: 13, lineHeight: 18},
  body: {fontSize: 15, lineHeight: 20},
  label: {fontSize: 16, lineHeight: 22},
  title: {fontSize: 18, lineHeight: 24},
  heading: {fontSize: 22, lineHeight: 28},
  figure: {fontSize: 26, lineHeight: 32},
  display: {fontSize: 32, lineHeight: 40},
  /** The amount that a customer reads across the counter, on a tablet. */
  displayLarge: {fontSize: 44, lineHeight: 58},
} as const;

export const spacing = {xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32} as const;
export const radii = {control: 8, card: 12, pill: 999} as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  largeControl: 56,
  header: 56,
  /** From this window width: labelled actions. */
  tabletLayout: 720,
  /** From this window width: two panes, table columns and two-column forms. */
  wideLayout: 840,
  formWidth: 840,
  dialogWidth: 440,
} as const;

export const PRESSED_OPACITY = 0.65;
