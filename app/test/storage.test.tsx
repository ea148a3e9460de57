import { fireEvent, screen } from '@testing-library/react-native';
import { usageRoutes } from '@vlm/contract/usage';
import { StorageScreen } from '../src/screens/StorageScreen';
import { aCourse, aUser, refusal, renderScreen, server } from './support/render';

const GB = 2 ** 30;

test('an admin sees each course, and after a retry the nearly full disk', async () => {
  const course = { id: aCourse().id, name: 'Botany', deleted: true, videoBytes: 20 * GB, fileBytes: 11 * GB };
  server.on(usageRoutes.courses, { items: [course] });
  server.on(usageRoutes.disk, refusal(500, 'The disk cannot be read.'));
  await renderScreen(StorageScreen, { user: aUser({ role: 'admin' }) });
  await screen.findByText('31 GB');
  expect(screen.getByText('Videos 20 GB · Files 11 GB')).toBeTruthy();
  expect(screen.getByText('Deleted, not yet purged')).toBeTruthy();

  await screen.findByText('The disk cannot be read.');
  server.on(usageRoutes.disk, { mediaOn: 'disk', usedBytes: 480 * GB, freeBytes: 20 * GB });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await screen.findByText('480 GB of 500 GB used');
  expect(screen.getByText(/nearly full/)).toBeTruthy();
});
