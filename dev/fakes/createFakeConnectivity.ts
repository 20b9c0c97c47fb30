import { createEmitter } from './createEmitter';

export function createFakeConnectivity() {
  const emitter = createEmitter<boolean>();
  let isOnline = true;

  return {
    subscribe: (listener: (isOnline: boolean) => void) => {
      listener(isOnline);
      return emitter.subscribe(listener);
    },
    isOnline: () => isOnline,
    setOnline: (nextIsOnline: boolean) => {
      isOnline = nextIsOnline;
      emitter.emit(isOnline);
    },
  };
}
