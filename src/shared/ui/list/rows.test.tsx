import { fireEvent, render, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { SwipeRow } from './SwipeRow';
import { SwitchRow } from './SwitchRow';
import { ValueRow } from './ValueRow';
import { ToastProvider } from '../Toast';

jest.useFakeTimers();

it('copies the value of a row on press and hold', async () => {
  render(<ValueRow title="Address" value="10.20.4.50" isCopyable />, { wrapper: ToastProvider });

  fireEvent(screen.getByText('Address'), 'longPress');
  await screen.findByText('Copied');

  expect(setStringAsync).toHaveBeenCalledWith('10.20.4.50');
});

it('toggles a switch from anywhere in its row', () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Use TLS" isChecked onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Use TLS', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

it('offers the swipe action to screen readers', () => {
  const onDelete = jest.fn();
  render(<SwipeRow title="front-entrance" deleteLabel="Forget" onDelete={onDelete} />);

  fireEvent(screen.getByText('front-entrance'), 'accessibilityAction');

  expect(onDelete).toHaveBeenCalledTimes(1);
});
