import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { SegmentedControl } from './SegmentedControl';

const OPTIONS = [
  { value: 'dhcp', label: 'DHCP' },
  { value: 'static', label: 'Static' },
];

it.each([
  { fontScale: 1, role: 'button' },
  { fontScale: 2, role: 'radio' },
])('offers each option as a $role at font scale $fontScale', ({ fontScale, role }) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  const onChange = jest.fn();
  render(<SegmentedControl label="Mode" options={OPTIONS} value="dhcp" onChange={onChange} />);

  fireEvent.press(screen.getByRole(role, { name: 'Static' }));

  expect(onChange).toHaveBeenCalledWith('static');
});
