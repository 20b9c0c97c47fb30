import type { ComponentType, Ref } from 'react';

import type { PermissionStatus } from './device';

export interface ViewfinderHandle {
  /** Resolves to a compressed JPEG and leaves no plaintext file. */
  capturePage: () => Promise<Uint8Array>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onMountError: () => void;
}

export interface Camera {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** The live preview of the back camera. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
