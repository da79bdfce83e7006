export const colors = {
  primary: '#2e78b7',
  /** `primary` falls short of 4.5:1 on grey, so blue text uses this. */
  primaryText: '#24629a',
  onPrimary: '#ffffff',
  page: '#f3f4f6',
  surface: '#ffffff',
  surfaceAlt: '#f8fafc',
  input: '#f9fafb',
  border: '#e5e7eb',
  /** Between the board's lanes, to be seen across a room. */
  gridLine: '#d1d5db',
  /** The edge of a field or a check box, which must be found in sunlight. */
  controlBorder: '#8b93a1',
  text: '#1f2937',
  textSecondary: '#374151',
  /** Readable on white only. */
  textMuted: '#6b7280',
  badge: '#eff6ff',
  badgeText: '#1d4ed8',
  roundButton: '#e3eafc',
  roundButtonIcon: '#1976d2',
  tabBar: '#000000',
  tabActive: '#6db3ee',
  tabInactive: '#9ca3af',
  danger: '#b91c1c',
  scrim: 'rgba(17, 24, 39, 0.5)',
} as const;

/** A pastel fill, and the mark that is readable on it. */
export const tones = {
  neutral: { fill: colors.border, mark: colors.textSecondary },
  info: { fill: colors.badge, mark: colors.badgeText },
  warning: { fill: '#fff9c4', mark: '#92400e' },
  // A shade darker than a card's tick, which as small text on this fill falls short of 4.5:1.
  success: { fill: '#d4edda', mark: '#046f51' },
  danger: { fill: '#ffd7d7', mark: colors.danger },
} as const;
export type Tone = keyof typeof tones;

export const statusLook = {
  backlog: { fill: colors.surface, mark: colors.textSecondary, tone: 'neutral', icon: 'file-tray-outline' },
  committed: { ...tones.warning, tone: 'warning', icon: 'time-outline' },
  complete: { ...tones.success, mark: '#047857', tone: 'success', icon: 'checkmark-circle' },
  incomplete: { ...tones.danger, tone: 'danger', icon: 'close-circle' },
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { sm: 8, md: 12, round: 999 } as const;
export const fontSize = { caption: 12, small: 14, body: 16, heading: 18, title: 24 } as const;
export const shadow = { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' } as const;

export const size = {
  /** The least height and width of anything that can be tapped. */
  target: 44,
  roundButton: 56,
  header: 52,
  tabBar: 58,
  /** The window width from which a screen counts as wide. */
  wide: 768,
  /** The least window height with room for the bars, the board's tools and a few cards. */
  tall: 480,
  page: 760,
} as const;

/** Above this font scale, what shares a line on a phone needs one of its own. */
export const LARGE_TEXT = 1.2;
