let t;

beforeAll(() => {
  // Hermes has no Intl.PluralRules.
  delete Intl.PluralRules;
  ({ t } = jest.requireActual('..'));
});

test.each([
  [0, 'היום'],
  [1, 'מחר'],
  [2, 'בעוד יומיים'],
  [20, 'בעוד 20 ימים'],
])('without built-in plural rules, %i days read as %s', (count, expected) => {
  expect(t('invitation.countdown', { count })).toBe(expected);
});

test('interpolated names are not HTML-escaped', () => {
  expect(t('directions.navigateTo', { name: `קק"ל & ג'ילבון` })).toBe(`ניווט אל קק"ל & ג'ילבון`);
});
