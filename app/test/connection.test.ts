import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { authRoutes } from '@vlm/contract/auth';
import { onlineStore } from '../src/lib/online';
import { watchConnection } from '../src/services/connection';
import { server } from './support/render';

test('each change of network asks the server once, and queries wait while it does not answer', async () => {
  jest.useFakeTimers();
  const stop = watchConnection();
  async function join(type: string, strength: number) {
    jest
      .mocked(NetInfo.addEventListener)
      .mock.lastCall[0]({ type, isConnected: true, details: { strength } });
    await jest.advanceTimersByTimeAsync(0);
  }
  for (const strength of [90, 80, 70]) await join('wifi', strength);
  expect(server.calls(authRoutes.health)).toHaveLength(1);

  server.reachable = false;
  await join('cellular', 50);
  expect(onlineManager.isOnline()).toBe(false);
  stop();
  expect(jest.getTimerCount()).toBe(0);
  onlineStore.set(true);
  expect(onlineManager.isOnline()).toBe(true);
});
