/** Every colour, size and shadow of the app. LOOK.md explains them. */

export type Tone =
  | 'neutral'
  | 'info'
  | 'warning'
  | 'success'
  | 'danger'
  | 'accent';

const FONT_BOLD = 'Lato-Bold';
const FONT_BLACK = 'Lato-Black';

const metrics = {
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 },
  radius: { field: 13, button: 16, card: 20, sheet: 24, bar: 28, pill: 999 },
  size: {
    target: 44,
    field: 48,
    button: 54,
    tile: 40,
    icon: 20,
    smallIcon: 15,
    floatingButton: 60,
    topBar: 60,
  },
  iconStrokeWidth: 1.9,
  typography: {
    figure: { fontFamily: FONT_BLACK, fontSize: 32, lineHeight: 40 },
    screenTitle: { fontFamily: FONT_BLACK, fontSize: 26, lineHeight: 32 },
    barTitle: { fontFamily: FONT_BLACK, fontSize: 20, lineHeight: 25 },
    section: { fontFamily: FONT_BLACK, fontSize: 17, lineHeight: 22 },
    value: { fontFamily: FONT_BLACK, fontSize: 15, lineHeight: 20 },
    action: { fontFamily: FONT_BLACK, fontSize: 13, lineHeight: 18 },
    body: { fontFamily: FONT_BOLD, fontSize: 15, lineHeight: 21 },
    secondary: { fontFamily: FONT_BOLD, fontSize: 13, lineHeight: 18 },
    label: { fontFamily: FONT_BOLD, fontSize: 12, lineHeight: 16 },
  },
  // Text that is already large scales less, as it does in the system's own apps.
  maxFontScale: {
    figure: 1.4,
    screenTitle: 1.4,
    barTitle: 1.6,
    section: 1.8,
    value: 2,
    action: 2,
    body: 2,
    secondary: 2,
    label: 2,
  },
};

export const lightTheme = {
  ...metrics,
  isDark: false,
  colors: {
    text: '#181B1F',
    secondaryText: '#5D6675',
    primary: '#0066B2',
    onPrimary: '#FFFFFF',
    error: '#CF1322',
    success: '#166534',
    page: '#EFF3F6',
    card: 'rgba(255, 255, 255, 0.8)',
    cardBorder: '#FFFFFF',
    surface: '#FFFFFF',
    track: 'rgba(255, 255, 255, 0.5)',
    divider: '#E6E9EE',
    outline: '#8A94A3',
    selectedFill: '#E6F4FF',
    selectedBorder: '#99D3FF',
    skeleton: '#E3E7EC',
    backdrop: '#101828',
    banner: '#2B3240',
    onBanner: '#FFFFFF',
    onSummary: '#FFFFFF',
    summaryTrack: 'rgba(255, 255, 255, 0.3)',
    summaryAccent: '#0066B2',
    camera: '#000000',
  },
  tones: {
    neutral: { fill: '#F1F3F5', text: '#475467' },
    info: { fill: '#E6F4FF', text: '#0066B2' },
    warning: { fill: '#FEF3C7', text: '#92400E' },
    success: { fill: '#DCFCE7', text: '#166534' },
    danger: { fill: '#FFF2F0', text: '#CF1322' },
    accent: { fill: '#F1ECFE', text: '#5B35B5' },
  } satisfies Record<Tone, { fill: string; text: string }>,
  gradients: {
    page: 'linear-gradient(180deg, #E2E9F2 0%, #EFF3F6 20%, #F5F6F8 40%, #EDF4EC 100%)',
    glow: 'radial-gradient(closest-side, rgba(143, 184, 240, 0.28), rgba(143, 184, 240, 0))',
    summary: 'linear-gradient(135deg, #0B78CC 0%, #0066B2 50%, #014A82 100%)',
  },
  shadows: {
    card: '0px 1px 2px rgba(16, 24, 40, 0.05), 0px 6px 18px rgba(16, 24, 40, 0.05)',
    bar: '0px -4px 24px rgba(16, 24, 40, 0.1)',
    primary: '0px 8px 18px rgba(0, 102, 178, 0.28)',
  },
};

export type Theme = typeof lightTheme;
export type ColorName = keyof Theme['colors'];
export type Spacing = keyof Theme['spacing'];
export type TextVariant = keyof Theme['typography'];

export const darkTheme: Theme = {
  ...metrics,
  isDark: true,
  colors: {
    ...lightTheme.colors,
    text: '#F2F4F7',
    secondaryText: '#A6B0BF',
    primary: '#6DB9F7',
    onPrimary: '#06233B',
    error: '#FF9A94',
    success: '#7EE2A2',
    page: '#10161F',
    card: 'rgba(30, 39, 52, 0.85)',
    cardBorder: '#2A3442',
    surface: '#1C2531',
    track: 'rgba(8, 12, 18, 0.5)',
    divider: '#313C4B',
    outline: '#738094',
    selectedFill: '#12324D',
    selectedBorder: '#2B6596',
    skeleton: '#2A3442',
    backdrop: '#000000',
    banner: '#394456',
  },
  tones: {
    neutral: { fill: '#2C3645', text: '#C9D1DC' },
    info: { fill: '#12324D', text: '#8CC9FA' },
    warning: { fill: '#43320F', text: '#FBD57A' },
    success: { fill: '#143A26', text: '#7EE2A2' },
    danger: { fill: '#47201F', text: '#FF9A94' },
    accent: { fill: '#2F2552', text: '#C6B2FA' },
  },
  gradients: {
    ...lightTheme.gradients,
    glow: 'radial-gradient(closest-side, rgba(27, 79, 138, 0.3), rgba(27, 79, 138, 0))',
    page: 'linear-gradient(180deg, #131C29 0%, #10161F 20%, #0E131A 40%, #0E1715 100%)',
  },
  shadows: {
    card: '0px 1px 2px rgba(0, 0, 0, 0.2)',
    bar: '0px -4px 24px rgba(0, 0, 0, 0.4)',
    primary: '0px 8px 18px rgba(0, 0, 0, 0.35)',
  },
};
