import { storageContract } from './support/storage-contract';

storageContract(async () => ({}));
