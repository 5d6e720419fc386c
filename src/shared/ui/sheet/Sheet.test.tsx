import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { mockBackButton } from '@test/screens/mockBackButton';

import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';
import { Button } from '../Button';
import { Text } from '../Text';

jest.useFakeTimers();

function renderSheets() {
  const pressBackButton = mockBackButton();
  const onDismiss = jest.fn();
  const createScreen = (openTitle) => (
    <SheetProvider>
      <Text>Screen content</Text>
      <Sheet title="First" isOpen={openTitle === 'First'} onDismiss={onDismiss} />
      <Sheet title="Second" isOpen={openTitle === 'Second'} onDismiss={onDismiss} />
    </SheetProvider>
  );
  render(createScreen('First'));
  const setOpenSheet = (title) => screen.rerender(createScreen(title));
  return { pressBackButton, onDismiss, setOpenSheet };
}

it('reports the back button as a dismissal', () => {
  const { pressBackButton, onDismiss } = renderSheets();

  pressBackButton();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('reports the close button of a form as a dismissal', () => {
  const onDismiss = jest.fn();
  const submitButton = <Button label="Connect" onPress={jest.fn()} />;
  render(<Sheet isOpen title="Form" submitButton={submitButton} onDismiss={onDismiss} />, {
    wrapper: SheetProvider,
  });

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('leaves the back button to the navigator after it has closed', () => {
  const { pressBackButton, setOpenSheet } = renderSheets();

  setOpenSheet(null);

  expect(pressBackButton()).toBe(false);
});

it('hides the screen under it from screen readers', () => {
  renderSheets();

  expect(screen.queryByText('Screen content')).toBeNull();
});

it('keeps the second sheet open when the first has left the screen', () => {
  const { setOpenSheet } = renderSheets();

  setOpenSheet('Second');
  act(() => jest.runAllTimers());

  expect(screen.getByRole('heading', { includeHiddenElements: true })).toHaveTextContent('Second');
});

it('stays open when it is reopened while it closes', () => {
  const { setOpenSheet } = renderSheets();

  setOpenSheet(null);
  setOpenSheet('First');
  act(() => jest.runAllTimers());

  expect(screen.getByRole('heading', { name: 'First' })).toBeOnTheScreen();
});
