const DARK_PALETTE = {
  screenBackground: '#0f0f11',
  tabBarBackground: '#141417',
  cardBackground: '#1a1a1f',
  controlBackground: '#242429',
  dividerBorder: '#2e2e36',
  primaryText: '#f0f0f2',
  secondaryText: '#a0a0a8',
  brand: '#10b981',
  brandTint: '#0c3327',
  brandForeground: '#04130d',
  alarm: '#ff6b6b',
  alarmTint: '#3d1f1f',
  alarmForeground: '#1a0505',
  caution: '#fbbf24',
  cautionTint: '#3a2d08',
  radarBackground: '#0a0d0d',
  rangeRing: '#2b3835',
  vesselSymbol: '#34d399',
  atonSymbol: '#60a5fa',
  staleSymbol: '#80808a',
  scrim: '#000000b3',
  switchThumb: '#ffffff',
};

/** `alarm` means danger and `caution` means caution, except on delete actions and the unread badge. */
export type Palette = typeof DARK_PALETTE;

export type ColorName = keyof Palette;

const LIGHT_PALETTE: Palette = {
  screenBackground: '#e8eaef',
  tabBarBackground: '#eceef2',
  cardBackground: '#f8f9fb',
  controlBackground: '#e4e7ed',
  dividerBorder: '#c7ccd6',
  primaryText: '#1a1d24',
  secondaryText: '#4a5060',
  brand: '#08704d',
  brandTint: '#d5f3e7',
  brandForeground: '#ffffff',
  alarm: '#c01722',
  alarmTint: '#fbe4e5',
  alarmForeground: '#ffffff',
  caution: '#805e00',
  cautionTint: '#fff3cd',
  radarBackground: '#ffffff',
  rangeRing: '#c3ccc9',
  vesselSymbol: '#08704d',
  atonSymbol: '#1d5fd0',
  staleSymbol: '#7a8294',
  scrim: '#1a1d2473',
  switchThumb: '#ffffff',
};

/** No white or blue, which would spoil night vision. */
const NIGHT_PALETTE: Palette = {
  screenBackground: '#000000',
  tabBarBackground: '#050302',
  cardBackground: '#0d0805',
  controlBackground: '#170e08',
  dividerBorder: '#2b1a0e',
  primaryText: '#d9955c',
  secondaryText: '#b07545',
  brand: '#c98544',
  brandTint: '#21130a',
  brandForeground: '#000000',
  alarm: '#ff3b30',
  alarmTint: '#240504',
  alarmForeground: '#000000',
  caution: '#d9a520',
  cautionTint: '#1f1603',
  radarBackground: '#000000',
  rangeRing: '#33200f',
  vesselSymbol: '#b9793c',
  atonSymbol: '#9c7a4a',
  staleSymbol: '#6e6259',
  scrim: '#000000cc',
  switchThumb: '#000000',
};

export const PALETTES = { dark: DARK_PALETTE, light: LIGHT_PALETTE, night: NIGHT_PALETTE };

export type ThemeName = keyof typeof PALETTES;
