import {
  convertToCanvas,
  convertToFontUnits,
  fitViewport,
  pinchViewport,
  placeLoupe,
} from './viewport';

const VIEWPORT = { zoom: 0.5, originX: 40, originY: 400 };

it('maps font units with y up to canvas points with y down', () => {
  expect(convertToCanvas(VIEWPORT, { x: 100, y: 700 })).toEqual({ x: 90, y: 50 });
  expect(convertToFontUnits(VIEWPORT, { x: 90, y: 50 })).toEqual({ x: 100, y: 700 });
});

it('centers the bounds inside the insets', () => {
  const bounds = { xMin: 0, yMin: -200, xMax: 600, yMax: 800 };
  const insets = { top: 40, bottom: 60, horizontal: 20 };
  expect(fitViewport(bounds, { width: 400, height: 600 }, insets)).toEqual({
    zoom: 0.5,
    originX: 50,
    originY: 440,
  });
});

it('keeps the pinched position under the fingers', () => {
  const from = { x: 90, y: 50 };
  const to = { x: 200, y: 220 };
  const pinched = pinchViewport(VIEWPORT, from, to, 3, 1000);
  expect(pinched.zoom).toBe(1.5);
  expect(convertToFontUnits(pinched, to)).toEqual(convertToFontUnits(VIEWPORT, from));
});

it('limits the zoom relative to unitsPerEm', () => {
  const point = { x: 0, y: 0 };
  expect(pinchViewport(VIEWPORT, point, point, 1e6, 2000).zoom).toBe(6);
  expect(pinchViewport(VIEWPORT, point, point, 1e-6, 2000).zoom).toBe(0.04);
});

it('places the loupe above the touch', () => {
  expect(placeLoupe({ x: 100, y: 400 }, 50, { width: 400, height: 600 })).toEqual({
    x: 100,
    y: 265,
  });
});

it('moves the loupe beside a touch at the top of the canvas', () => {
  expect(placeLoupe({ x: 100, y: 20 }, 50, { width: 400, height: 600 })).toEqual({ x: 235, y: 56 });
});
