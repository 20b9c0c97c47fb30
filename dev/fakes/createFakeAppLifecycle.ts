import type { LifecycleState } from '../../src/services/interfaces/device';
import { createEmitter } from './createEmitter';

export function createFakeAppLifecycle() {
  const { subscribe, emit } = createEmitter<LifecycleState>();
  return { subscribe, setState: emit };
}
