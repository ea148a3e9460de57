import { screen } from '@testing-library/react-native';
import { Text } from '../src/components/ui';
import { press } from './support/input';
import { renderScreen } from './support/render';

test('a screen that fails shows no raw error, and can be tried again', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  await renderScreen(() => {
    if (broken) throw new TypeError('undefined is not a function');
    return <Text>Mended</Text>;
  });
  await screen.findByText('Something went wrong. Try again.');
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  log.mockRestore();
  broken = false;
  await press('Retry');
  await screen.findByText('Mended');
});
