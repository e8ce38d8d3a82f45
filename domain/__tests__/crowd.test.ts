import { getCrowdLevel } from '../crowd';

test.each([
  [[3, 3], null],
  [[1, 1, 2], 'quiet'],
  [[1, 2, 2], 'moderate'],
  [[2, 2, 3], 'moderate'],
  [[2, 2, 2, 3, 3], 'crowded'],
])('reports %j give %s', (levels, expected) => {
  const mean = levels.reduce((sum, level) => sum + level) / levels.length;
  expect(getCrowdLevel({ count: levels.length, mean })).toBe(expected);
});
