import type { TestServer } from './server';

export async function storedKeys(server: TestServer, folder: string) {
  const keys: string[] = [];
  for await (const { key } of server.ctx.storage.list(folder)) keys.push(key);
  return keys;
}
