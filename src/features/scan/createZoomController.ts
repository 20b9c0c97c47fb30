import { Animated, type LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import { clampValue } from '../../lib/numbers/clampValue';

const MAX_SCALE = 6;
const TOGGLED_SCALE = 2.5;

/** Pinch, pan and double-tap state. It drives Animated values, so a gesture causes no render. */
export function createZoomController() {
  const animatedScale = new Animated.Value(1);
  const animatedOffset = new Animated.ValueXY();
  let center = { x: 0, y: 0 };
  let offset = { x: 0, y: 0 };
  let scale = 1;

  function moveContent(deltaX: number, deltaY: number) {
    const maxX = center.x * (scale - 1);
    const maxY = center.y * (scale - 1);
    offset = {
      x: clampValue(offset.x + deltaX, -maxX, maxX),
      y: clampValue(offset.y + deltaY, -maxY, maxY),
    };
    animatedOffset.setValue(offset);
  }

  /** Keeps the content under the focal point stationary. */
  function setScale(requestedScale: number, focalX: number, focalY: number) {
    const previousScale = scale;
    scale = clampValue(requestedScale, 1, MAX_SCALE);
    animatedScale.setValue(scale);
    const growthRatio = scale / previousScale - 1;
    moveContent(
      (center.x + offset.x - focalX) * growthRatio,
      (center.y + offset.y - focalY) * growthRatio,
    );
  }

  function toggleZoom(focalX = center.x, focalY = center.y) {
    setScale(scale > 1 ? 1 : TOGGLED_SCALE, focalX, focalY);
  }

  return {
    toggleZoom,
    transform: [...animatedOffset.getTranslateTransform(), { scale: animatedScale }],
    measureViewport: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      center = { x: layout.width / 2, y: layout.height / 2 };
    },
    gesture: Gesture.Simultaneous(
      Gesture.Pinch()
        .runOnJS(true)
        .onChange((event) => setScale(scale * event.scaleChange, event.focalX, event.focalY)),
      Gesture.Pan()
        .runOnJS(true)
        .averageTouches(true)
        .onChange((event) => moveContent(event.changeX, event.changeY)),
      Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .maxDistance(20)
        .onStart((event) => toggleZoom(event.x, event.y)),
    ),
  };
}
