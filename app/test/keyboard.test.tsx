import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { KeyboardRoom } from '../src/components/ui/KeyboardRoom';

const keyboard = (change: string, screenY: number) =>
  act(async () => {
    for (const phase of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'])
      DeviceEventEmitter.emit(`keyboard${phase}${change}`, { endCoordinates: { screenY } });
  });

test('the room made for the keyboard is given back whole', async () => {
  render(<KeyboardRoom testID="room" />);
  const room = () => screen.getByTestId('room');
  const layout = { x: 0, y: 0, width: 400, height: 900 };
  await act(async () => fireEvent(room(), 'layout', { persist() {}, nativeEvent: { layout } }));
  await keyboard('Show', 600);
  expect(room()).toHaveStyle({ paddingBottom: 300 });
  // Android gives the height that is left between its system bars.
  await keyboard('Hide', Platform.OS === 'ios' ? 900 : 820);
  expect(room()).toHaveStyle({ paddingBottom: 0 });
});
