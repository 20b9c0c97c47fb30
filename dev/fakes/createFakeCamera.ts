import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type { ViewfinderProps } from '../../src/services/interfaces/Camera';
import { createFakePermission } from './createFakePermission';
import { createResultQueue } from './createResultQueue';

export function createFakeCamera() {
  const photoQueue = createResultQueue<Uint8Array>();
  const hardware = { isAvailable: true, isTorchOn: false };

  async function capturePage() {
    const photo = photoQueue.dequeueResult();
    if (!photo) throw new Error('capturePage requires a preceding queuePhoto call');
    return photo;
  }

  function Viewfinder({ ref, isTorchOn, onReady, onMountError }: ViewfinderProps) {
    const reportMount = useEffectEvent(() => (hardware.isAvailable ? onReady() : onMountError()));
    useImperativeHandle(ref, () => ({ capturePage }));
    useEffect(() => {
      reportMount();
    }, []);
    useEffect(() => {
      hardware.isTorchOn = isTorchOn;
    }, [isTorchOn]);
    return null;
  }

  return {
    ...createFakePermission(),
    Viewfinder,
    hardware,
    queuePhoto: photoQueue.enqueueResult,
  };
}
