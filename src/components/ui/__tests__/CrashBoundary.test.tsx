import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from '../CrashBoundary';

const ERROR = new Error('Render failed');
const reportError = jest.fn();
let isBroken;

function Content() {
  if (isBroken) throw ERROR;
  return <Text>תוכן</Text>;
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  isBroken = true;
  render(
    <CrashBoundary reportError={reportError}>
      <Content />
    </CrashBoundary>,
  );
});

test('a render error reaches the crash reporter', () => {
  expect(reportError).toHaveBeenCalledWith(ERROR);
});

test('retry mounts the content again', () => {
  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'נסו שוב' }));
  expect(screen.getByText('תוכן')).toBeVisible();
});
