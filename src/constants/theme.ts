export type Tone = 'blue' | 'red' | 'amber' | 'green' | 'violet' | 'teal' | 'grey';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** The fill behind text or an icon in the colour of the same name. */
  tints: Record<Tone, string>;
}

const lightColors = {
  primary: '#2E78B7',
  primaryMuted: '#A1C2DF',
  danger: '#D92D20',
  urgentStripe: '#EF4444',
  onFill: '#FFFFFF',
  background: '#F3F4F6',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  inputBorder: '#CBD2DB',
  text: '#1F2937',
  secondary: '#5B6472',
  // The camera and the photo viewer are dark in both themes.
  mediaBackground: '#10151B',
  mediaControl: 'rgba(60, 66, 74, 0.85)',
  scrim: 'rgba(16, 21, 27, 0.55)',
  blue: '#23639B',
  red: '#B42318',
  amber: '#92520A',
  green: '#067647',
  violet: '#5B3CC4',
  teal: '#0E6F78',
  grey: '#4B5563',
};

export type ColorName = keyof typeof lightColors;

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tints: {
    blue: '#E8F1FA',
    red: '#FEECEB',
    amber: '#FEF3DC',
    green: '#E3F6EC',
    violet: '#EFEBFD',
    teal: '#E0F4F5',
    grey: '#EDEFF2',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...lightColors,
    primaryMuted: '#2B5073',
    background: '#10151B',
    surface: '#1B222B',
    border: '#2C3540',
    inputBorder: '#414C5A',
    text: '#ECEDEE',
    secondary: '#A3ADBA',
    blue: '#8CC2F0',
    red: '#FDA29B',
    amber: '#F5C26B',
    green: '#75E0A7',
    violet: '#C3B5FD',
    teal: '#7FDCE3',
    grey: '#C2C9D3',
  },
  tints: {
    blue: '#17304A',
    red: '#40201F',
    amber: '#3A2D14',
    green: '#143325',
    violet: '#2B2450',
    teal: '#123338',
    grey: '#29323D',
  },
};

export const spacing = { tiny: 4, small: 8, gap: 12, card: 14, screen: 16, large: 24 } as const;

export const radii = { small: 10, card: 12, sheet: 22, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  input: 48,
  mainButton: 52,
  tabBar: 56,
  thumbnail: 68,
} as const;
