import { fireEvent, render, screen } from '@testing-library/react-native';

import { SpinnerOverlay } from './SpinnerOverlay';

it("cancels on Android's back button", () => {
  const onCancel = jest.fn();
  render(<SpinnerOverlay isVisible label="Connecting" onCancel={onCancel} />);

  fireEvent(screen.getByText('Connecting'), 'requestClose');

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it.each([
  ['its owner hides it', { isVisible: false, label: 'Connecting' }],
  ['its label changes', { isVisible: true, label: 'Logging in' }],
])('does not cancel when %s', (_description, nextProps) => {
  const onCancel = jest.fn();
  render(<SpinnerOverlay isVisible label="Connecting" onCancel={onCancel} />);

  screen.rerender(<SpinnerOverlay {...nextProps} onCancel={onCancel} />);

  expect(onCancel).not.toHaveBeenCalled();
});
