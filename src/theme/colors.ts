export const lightColors = {
  background: '#FAF7F3',
  surface: '#FFFFFF',
  surfaceVariant: '#F1EDE7',
  outline: '#EAE5E0',
  textPrimary: '#241F2B',
  textSecondary: '#5C5661',
  textTertiary: '#6B6570',
  primary: '#0E5F72',
  primaryContainer: '#DFF0F2',
  primaryTrack: '#ACD9DE',
  onPrimary: '#FFFFFF',
  info: '#33609E',
  infoContainer: '#E8F0FA',
  warning: '#9A4A1F',
  warningContainer: '#FBF0E1',
  danger: '#B92424',
  dangerContainer: '#FBE9E9',
  flow: '#C81E4A',
  flowContainer: '#FDECEF',
  inverseSurface: '#241F2B',
  onInverseSurface: '#FAF7F3',
  inversePrimary: '#89C6CD',
  scrim: '#14101880',
};

export type Palette = typeof lightColors;
export type ColorName = keyof Palette;

export const darkColors: Palette = {
  background: '#0F1113',
  surface: '#181A1D',
  surfaceVariant: '#24282C',
  outline: '#2C3136',
  textPrimary: '#E6E8EA',
  textSecondary: '#A8ADB3',
  textTertiary: '#969BA2',
  primary: '#89C6CD',
  primaryContainer: '#0C333D',
  primaryTrack: '#17505D',
  onPrimary: '#07303A',
  info: '#8FB4E3',
  infoContainer: '#1F2A3A',
  warning: '#E8A23D',
  warningContainer: '#332A18',
  danger: '#EE8B8B',
  dangerContainer: '#3A2222',
  flow: '#F27896',
  flowContainer: '#3A2228',
  inverseSurface: '#E6E8EA',
  onInverseSurface: '#0F1113',
  inversePrimary: '#0E5F72',
  scrim: '#000000A6',
};

/** Each tone pairs a foreground colour with the container colour that it is drawn on. */
export const tones = {
  neutral: { foreground: 'textSecondary', container: 'surfaceVariant' },
  primary: { foreground: 'primary', container: 'primaryContainer' },
  info: { foreground: 'info', container: 'infoContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  danger: { foreground: 'danger', container: 'dangerContainer' },
  flow: { foreground: 'flow', container: 'flowContainer' },
} as const satisfies Record<string, { foreground: ColorName; container: ColorName }>;

export type Tone = keyof typeof tones;
