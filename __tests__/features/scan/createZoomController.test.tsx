import { createZoomController } from '../../../src/features/scan/createZoomController';

function createMeasuredController() {
  const { gesture, transform, measureViewport, toggleZoom } = createZoomController();
  measureViewport({ nativeEvent: { layout: { width: 400, height: 800 } } });
  const [pinchGesture, panGesture] = gesture.toGestureArray();
  return {
    toggleZoom,
    emitPinch: pinchGesture.handlers.onChange,
    emitPan: panGesture.handlers.onChange,
    // An Animated value serializes to its current number.
    readTransform: () => Object.assign({}, ...JSON.parse(JSON.stringify(transform))),
  };
}

it('keeps the content under the focal point of a pinch stationary', () => {
  const { emitPinch, readTransform } = createMeasuredController();

  emitPinch({ scaleChange: 2, focalX: 300, focalY: 400 });

  expect(readTransform()).toEqual({ scale: 2, translateX: -100, translateY: 0 });
});

it('limits a pan to the edges of the zoomed page', () => {
  const { emitPinch, emitPan, readTransform } = createMeasuredController();
  emitPinch({ scaleChange: 2, focalX: 200, focalY: 400 });

  emitPan({ changeX: 5000, changeY: -5000 });

  expect(readTransform()).toMatchObject({ translateX: 200, translateY: -400 });
});

it('resets a zoomed page on toggleZoom', () => {
  const { emitPinch, toggleZoom, readTransform } = createMeasuredController();
  emitPinch({ scaleChange: 3, focalX: 0, focalY: 0 });

  toggleZoom();

  expect(readTransform()).toEqual({ scale: 1, translateX: 0, translateY: 0 });
});
