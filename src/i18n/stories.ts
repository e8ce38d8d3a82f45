export const stories = {
  title: 'סיפור לדרך',
  listen: 'האזנה לסיפור',
  play: 'ניגון',
  pause: 'השהיה',
  stop: 'סגירת הנגן',
  openPlayer: 'פתיחת הנגן',
  skipBack: '15 שניות אחורה',
  skipForward: '15 שניות קדימה',
  progress: 'מיקום בסיפור',
  cached: 'שמור במכשיר',
  errors: {
    offline: 'אין חיבור, והסיפור הזה עוד לא נשמר במכשיר',
    failed: 'לא הצלחנו לנגן את הסיפור. נסו שוב',
  },
} as const;
