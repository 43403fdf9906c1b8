const INDICATORS = { low: '#10a37f', medium: '#f59e0b', high: '#f97316', critical: '#ef4444' };

export const BRAND_COLORS = { navy: '#0f172a', rail: '#ffffff', midrail: '#f59e0b' };

function addStatusTones(tones) {
  return { ...tones, success: tones.low, warning: tones.medium, danger: tones.critical };
}

// A tone is `text` on `fill`, or `onSolid` on `solid`; `indicator` colors stripes and bars.
function createTone(fill, text, indicator, solid, onSolid) {
  return { fill, text, indicator, solid, onSolid };
}

export const lightTheme = {
  isDark: false,
  colors: {
    background: '#f9fafb',
    surface: '#ffffff',
    border: '#e5e7eb',
    inputBackground: '#f3f4f6',
    textPrimary: '#111827',
    textSecondary: '#5b6472',
    primary: '#2563eb',
    onPrimary: '#ffffff',
    infoBorder: '#bfdbfe',
    scoreBackground: '#0f172a',
    track: '#eceef1',
    switchThumb: '#ffffff',
    backdrop: 'rgba(15, 23, 42, 0.5)',
  },
  tones: addStatusTones({
    neutral: createTone('#f3f4f6', '#5b6472', '#9ca3af', '#4b5563', '#ffffff'),
    info: createTone('#eff6ff', '#1d4ed8', '#3b82f6', '#2563eb', '#ffffff'),
    low: createTone('#dcfce7', '#166534', INDICATORS.low, '#15803d', '#ffffff'),
    medium: createTone('#fff4e0', '#92400e', INDICATORS.medium, '#b45309', '#ffffff'),
    high: createTone('#ffe8d9', '#9a3412', INDICATORS.high, '#c2410c', '#ffffff'),
    critical: createTone('#fce8ec', '#9f1239', INDICATORS.critical, '#be123c', '#ffffff'),
  }),
};

export const darkTheme = {
  isDark: true,
  colors: {
    background: '#111111',
    surface: '#1a1a1a',
    border: '#2e2e2e',
    inputBackground: '#242424',
    textPrimary: '#f9fafb',
    textSecondary: '#9ca3af',
    primary: '#60a5fa',
    onPrimary: '#0b1220',
    infoBorder: '#1e3a5f',
    scoreBackground: '#172033',
    track: '#2e2e2e',
    switchThumb: '#ffffff',
    backdrop: 'rgba(0, 0, 0, 0.7)',
  },
  tones: addStatusTones({
    neutral: createTone('#242424', '#9ca3af', '#6b7280', '#d1d5db', '#0b1220'),
    info: createTone('#14233b', '#93c5fd', '#60a5fa', '#60a5fa', '#0b1220'),
    low: createTone('#12301f', '#86efac', INDICATORS.low, '#4ade80', '#0b1220'),
    medium: createTone('#33270f', '#fcd34d', INDICATORS.medium, '#fbbf24', '#0b1220'),
    high: createTone('#38200f', '#fdba74', INDICATORS.high, '#fb923c', '#0b1220'),
    critical: createTone('#35191b', '#fca5a5', INDICATORS.critical, '#f87171', '#0b1220'),
  }),
};

/** The palette inside the navy score card, which is dark in both themes. */
export const scoreCardTheme = {
  ...darkTheme,
  colors: { ...darkTheme.colors, textSecondary: '#a8b3c7', primary: '#ffffff', track: '#2f394d' },
  tones: {
    ...darkTheme.tones,
    neutral: { ...darkTheme.tones.neutral, fill: '#2f394d', text: '#e2e8f0' },
  },
};
