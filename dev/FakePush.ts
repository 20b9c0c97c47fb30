import type { Push } from '../src/services/interfaces/Push';
import { createEmitter } from './fakes/createEmitter';

interface FakePush extends Push {
  registrationCount: number;
  deliverMessage: () => void;
}

export function createFakePush(): FakePush {
  const messages = createEmitter<void>();
  const push: FakePush = {
    register: async () => {
      push.registrationCount += 1;
    },
    onMessage: messages.subscribe,

    registrationCount: 0,
    deliverMessage: () => messages.emit(),
  };
  return push;
}
