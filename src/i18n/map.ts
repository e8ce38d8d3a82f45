export const map = {
  allRegions: 'כל הארץ',
  zoomIn: 'הגדלה',
  zoomOut: 'הקטנה',
} as const;
