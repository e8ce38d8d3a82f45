/** Sign-in and deletion errors, by invalid field name or API error code. */
export const ACCOUNT_ERRORS = {
  email: 'כתובת המייל לא נראית תקינה. בדקו אותה ונסו שוב',
  code: 'הקוד מורכב משש ספרות',
  confirmation: 'כדי לאשר, הקלידו מחיקה או DELETE',
  invalid_code: 'הקוד שגוי או שפג תוקפו',
  resend_too_soon: 'כבר שלחנו לכם קוד. אפשר לבקש חדש בעוד דקה',
  rate_limited: 'היו יותר מדי ניסיונות. נסו שוב בעוד שעה',
  mail_unavailable: 'לא הצלחנו לשלוח את המייל. נסו שוב בעוד כמה דקות',
  unknown: 'משהו השתבש אצלנו. נסו שוב בעוד רגע',
};
