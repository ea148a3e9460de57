import { afterAll } from 'vitest';
import { startSeaweed } from '../support/services';
import { storageContract } from '../support/storage-contract';

const seaweed = await startSeaweed();
afterAll(seaweed.remove);

storageContract(seaweed.newBucket);
