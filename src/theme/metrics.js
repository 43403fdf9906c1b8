export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, gap: 10, md: 12, lg: 16, xl: 24 };

export const radii = { row: 12, button: 14, card: 16, scoreCard: 18, sheet: 24, pill: 999 };

/** Minimum width and height of anything tappable, in dp. */
export const TOUCH_TARGET = 48;

export const typography = {
  score: { fontSize: 44, lineHeight: 52, fontWeight: '800', letterSpacing: -1.5 },
  number: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.5 },
  subtitle: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2 },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600', letterSpacing: -0.1 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  link: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
};
