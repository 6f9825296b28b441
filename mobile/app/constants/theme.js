import { responsiveWidth } from 'react-native-responsive-dimensions';
import { textScale } from '../utils/textScale';

export const palette = {
  orange: '#FF5C00',
  amber: '#FF991C',
  orangeText: '#B93F00',
  tint: '#FFEDDC',
  glow: '#FFD23F',
  white: '#FFFFFF',
  page: '#F5F5F5',
  fill: '#F2F2F2',
  line: '#E5E7EB',
  grip: '#D4D4D4',
  grey: '#888888',
  text: '#1F2937',
  muted: '#626A78',
  success: '#10B981',
  successTint: '#E7F8F2',
  error: '#EF4444',
  errorText: '#C81E1E',
  errorTint: '#FDECEC',
  scrim: 'rgba(17, 24, 39, 0.6)',
  veil: 'rgba(255, 255, 255, 0.85)',
};

export const gradient = [palette.orange, palette.amber];

/** One entry per score band, lightest first. `ink` is for text on the shade. */
export const bandShades = [
  { color: '#6FB5F2', ink: '#030B1F' },
  { color: '#2F8AE0', ink: '#030B1F' },
  { color: '#1260C4', ink: palette.white },
  { color: '#0A3A90', ink: palette.white },
  { color: '#051A4F', ink: palette.white },
];

/** A line's width at scores 0, 10, 20 and so on. It grows fastest where most real roads lie. */
export const scoreWidths = [1.75, 3.5, 4.15, 4.5, 5, 5.5, 6, 6.5, 7, 7.5, 8];

/** The base map stays neutral, so that only scores are blue and only the route is orange. */
export const baseMapColors = {
  land: '#F1EFE8',
  water: '#D0DCDB',
  roadEdge: '#B8B3A4',
  road: '#FFFFFF',
  majorRoad: '#FFF8DE',
  motorway: '#A39E8F',
  label: '#3F4652',
  passLabel: '#6B5A45',
};

export const tones = {
  quiet: { icon: 'list', color: palette.muted, ground: palette.page },
  info: { icon: 'information-circle', color: palette.orange, ground: palette.tint },
  success: { icon: 'checkmark-circle', color: palette.success, ground: palette.successTint },
  warning: { icon: 'warning', color: palette.orange, ground: palette.tint },
  error: { icon: 'alert-circle', color: palette.error, ground: palette.errorTint },
};

const face = (fontFamily, size, lineHeight) => ({
  fontFamily,
  fontSize: size * textScale,
  lineHeight: lineHeight * textScale,
});

export const typography = {
  display: face('Poppins_700Bold', 32, 40),
  title: face('Poppins_700Bold', 20, 28),
  heading: face('Poppins_600SemiBold', 17, 24),
  button: face('Poppins_600SemiBold', 16, 22),
  strong: face('Poppins_500Medium', 15, 21),
  body: face('Poppins_400Regular', 15, 22),
  label: face('Poppins_500Medium', 13, 18),
  caption: face('Poppins_400Regular', 13, 18),
  tiny: face('Poppins_500Medium', 11, 15),
};

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  gutter: Math.round(Math.min(18, Math.max(14, responsiveWidth(4)))),
};

export const radii = { sm: 10, md: 12, lg: 16, sheet: 24, pill: 999 };

export const sizes = { touch: 44, button: 52, glove: 64, page: 640, panel: 400, wideScreen: 840 };

export const shadows = {
  card: { boxShadow: '0 2px 6px rgba(0, 0, 0, 0.07)' },
  float: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.18)' },
  sheet: { boxShadow: '0 -3px 14px rgba(0, 0, 0, 0.12)' },
};
