import { MAX_SCALE, NO_ZOOM, scaleZoom, translateZoom } from './zoomGeometry';

const size = { width: 400, height: 600 };
const centre = { x: 200, y: 300 };

test('keeps the content under the focal point in position', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 100 }, size)).toEqual({
    scale: 2,
    x: -100,
    y: 200,
  });
});

test('limits the scale', () => {
  expect(scaleZoom(NO_ZOOM, 100, centre, size).scale).toBe(MAX_SCALE);
});

test('centres the content when zoomed fully out', () => {
  expect(scaleZoom({ scale: 3, x: 400, y: 600 }, 0.1, centre, size)).toEqual(
    NO_ZOOM,
  );
});

test('stops a drag at the edges of the content', () => {
  expect(
    translateZoom({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, size),
  ).toEqual({ scale: 2, x: 200, y: -300 });
});
