import { createStore } from './listeners';

/** Whether our server answers. services/connection keeps it up to date. */
export const onlineStore = createStore(true);
