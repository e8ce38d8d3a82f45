/** Colors drawn over photographs, which do not depend on the color scheme. */
const PHOTO_COLORS = {
  onPhoto: '#FFFFFF',
  photoScrim: 'rgba(26, 20, 12, 0.82)',
  photoScrimClear: 'rgba(26, 20, 12, 0)',
};

export const LIGHT_COLORS = {
  ...PHOTO_COLORS,
  page: '#F5F0E8',
  card: '#FFFFFF',
  sunken: '#EDE5D8',
  line: '#D8CCBA',
  fieldLine: '#9A8B76',
  primaryText: '#2A2318',
  secondaryText: '#6E5F4E',
  accentIcon: '#C4714A',
  fill: '#A35830',
  onFill: '#FFFFFF',
  accent: '#96502B',
  accentTint: '#F5E5DC',
  positive: '#456338',
  positiveTint: '#E2EDD9',
  info: '#35657E',
  infoTint: '#DCF0F5',
  negative: '#B03636',
  negativeTint: '#FDEAEA',
  scrim: 'rgba(42, 35, 24, 0.5)',
  toast: '#2A2318',
  onToast: '#F5F0E8',
  toastAction: '#F2B495',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...PHOTO_COLORS,
  page: '#1A1714',
  card: '#262220',
  sunken: '#2E2A27',
  line: '#3A3530',
  fieldLine: '#756B5E',
  primaryText: '#F0E8DC',
  secondaryText: '#A89880',
  accentIcon: '#E08060',
  fill: '#E08060',
  onFill: '#1A1714',
  accent: '#E08060',
  accentTint: '#3D2418',
  positive: '#9DC48A',
  positiveTint: '#1F2D1A',
  info: '#8CC1DA',
  infoTint: '#182B33',
  negative: '#F07A7A',
  negativeTint: '#2E1818',
  scrim: 'rgba(8, 6, 4, 0.68)',
  toast: '#453E37',
  onToast: '#F5F0E8',
  toastAction: '#F2B495',
};
