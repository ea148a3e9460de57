import { EventEmitter } from 'node:events';
import type { EventBus, LiveEvent } from './events';

export function localEvents(): EventBus {
  const emitter = new EventEmitter<{ event: [LiveEvent] }>().setMaxListeners(0);
  return {
    publish: (event) => void emitter.emit('event', event),
    subscribe(listener) {
      emitter.on('event', listener);
      return () => void emitter.off('event', listener);
    },
    close: async () => void emitter.removeAllListeners(),
  };
}
