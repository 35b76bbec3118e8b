import { type CSSVariablesResolver, createTheme } from '@mantine/core';

const LIGHT = {
  page: '#F5F6F3',
  card: '#FFFFFF',
  line: '#E3E8E4',
  edge: '#D3DBD5',
  outline: '#88958E',
  text: '#10201A',
  secondary: '#5B6A63',
  brand: '#0B3D2E',
  good: '#0B6B48',
  'good-tint': '#E2F3EA',
  waiting: '#7A4F00',
  'waiting-tint': '#FFF3D6',
  bad: '#B3261E',
  'bad-tint': '#FDECEA',
  neutral: '#4A5852',
  'neutral-tint': '#EDF0EC',
};

const DARK: typeof LIGHT = {
  page: '#0C1310',
  card: '#17211D',
  line: '#27342E',
  edge: '#42534B',
  outline: '#687A71',
  text: '#ECF2EE',
  secondary: '#9FB0A7',
  brand: '#0A261D',
  good: '#5FD3A0',
  'good-tint': '#16352A',
  waiting: '#F4C96B',
  'waiting-tint': '#382C10',
  bad: '#FFA39B',
  'bad-tint': '#3E1C19',
  neutral: '#B9C8C1',
  'neutral-tint': '#212D28',
};

/** Use as `var(--good)` for text and `var(--good-tint)` behind it. */
export type Tone = 'good' | 'waiting' | 'bad' | 'neutral';

export const theme = createTheme({
  fontFamily: 'Inter, sans-serif',
  fontSizes: { xs: '12px', sm: '13px', md: '14px', lg: '16px', xl: '20px' },
  fontWeights: { medium: '600', bold: '600' },
  headings: {
    fontWeight: '600',
    sizes: { h1: { fontSize: '20px' }, h2: { fontSize: '16px' }, h3: { fontSize: '14px' } },
  },
  primaryColor: 'green',
  primaryShade: 7,
  defaultRadius: 8,
  respectReducedMotion: true,
  colors: {
    green: [
      '#E2F3EA',
      '#C9E8D8',
      '#A3D9BE',
      '#7FD4AD',
      '#5FD3A0',
      '#2E9E70',
      '#15805A',
      '#0B6B48',
      '#0A573B',
      '#0B3D2E',
    ],
    red: [
      '#FDECEA',
      '#FAD4D0',
      '#FFB8B1',
      '#FFA39B',
      '#F07F75',
      '#DD584D',
      '#C73A30',
      '#B3261E',
      '#961F18',
      '#741712',
    ],
    dark: [
      DARK.text,
      '#C4D2CB',
      DARK.secondary,
      DARK.outline,
      DARK.line,
      '#212D28',
      '#19241F',
      DARK.card,
      DARK.page,
      '#080E0B',
    ],
  },
  components: {
    Anchor: { defaultProps: { inherit: true, underline: 'always' } },
    Modal: { defaultProps: { centered: true, closeButtonProps: { 'aria-label': 'Close' } } },
    Notification: { defaultProps: { withBorder: true, closeButtonProps: { 'aria-label': 'Dismiss' } } },
    Text: { defaultProps: { size: 'sm' } },
  },
});

function variablesOf(palette: typeof LIGHT): Record<string, string> {
  return {
    ...Object.fromEntries(Object.entries(palette).map(([name, colour]) => [`--${name}`, colour])),
    '--mantine-color-body': palette.card,
    '--mantine-color-text': palette.text,
    '--mantine-color-dimmed': palette.secondary,
    '--mantine-color-placeholder': palette.secondary,
    '--mantine-color-anchor': palette.good,
    '--mantine-color-error': palette.bad,
    '--mantine-color-default-border': palette.edge,
  };
}

export const paletteVariables: CSSVariablesResolver = () => ({
  variables: { '--on-brand': '#FFFFFF', '--on-brand-soft': '#B9D8CA', '--gold': '#F4B63F' },
  light: variablesOf(LIGHT),
  dark: variablesOf(DARK),
});
