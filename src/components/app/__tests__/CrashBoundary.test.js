import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithApp } from '../../../../dev/testing/render';
import { AppText } from '../../common';

let shouldThrow;

function ThrowingScreen() {
  if (shouldThrow) throw new Error('Raw error text');
  return <AppText>Content</AppText>;
}

beforeEach(() => {
  shouldThrow = true;
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

test('replaces a screen that throws, without showing the error message', async () => {
  await renderWithApp(<ThrowingScreen />);

  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  expect(screen.queryByText(/Raw error text/)).toBeNull();
});

test('renders the screen again on Retry', async () => {
  await renderWithApp(<ThrowingScreen />);
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
