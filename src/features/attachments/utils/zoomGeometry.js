/** @typedef {{ scale: number, x: number, y: number }} Zoom A scale about the centre, then a translation. */

export const MAX_SCALE = 5;
export const NO_ZOOM = { scale: 1, x: 0, y: 0 };

function clampValue(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Moves `zoom` by `offset`, no further than the edges of a view of `size`. */
export function translateZoom(zoom, offset, size) {
  'worklet';
  const maxX = (size.width * (zoom.scale - 1)) / 2;
  const maxY = (size.height * (zoom.scale - 1)) / 2;
  return {
    scale: zoom.scale,
    x: clampValue(zoom.x + offset.x, -maxX, maxX),
    y: clampValue(zoom.y + offset.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`, and keeps the content under `focalPoint` where it is. */
export function scaleZoom(zoom, factor, focalPoint, size) {
  'worklet';
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (size.width / 2 + zoom.x - focalPoint.x) * growth,
    y: (size.height / 2 + zoom.y - focalPoint.y) * growth,
  };
  return translateZoom({ scale, x: zoom.x, y: zoom.y }, offset, size);
}
