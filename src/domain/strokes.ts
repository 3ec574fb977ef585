export type Point = [x: number, y: number];
export type Stroke = Point[];

const MAX_STROKE_COUNT = 200;
const MAX_POINT_COUNT = 5000;
const MIN_POINT_DISTANCE = 2;

/**
 * Returns the `d` attribute of one SVG path. Draw it with no fill and round line caps, which make
 * a one-point stroke a dot.
 */
export function createStrokesPath(strokes: readonly Stroke[]): string {
  return strokes.map(createStrokePath).join('');
}

/** Curves through the midpoints of the segments, so that a fast stroke has no corners. */
function createStrokePath(stroke: Stroke): string {
  return stroke
    .map(([x, y], index) => {
      const next = stroke[index + 1];
      if (index === 0) {
        return next ? `M${x} ${y}` : `M${x} ${y}h0.1`;
      }
      return next
        ? `Q${x} ${y} ${(x + next[0]) / 2} ${(y + next[1]) / 2}`
        : `L${x} ${y}`;
    })
    .join('');
}

/** Rounds a touch position and keeps it inside the drawing area. */
export function clampPoint(
  [x, y]: Point,
  width: number,
  height: number,
): Point {
  return [
    Math.min(Math.max(Math.round(x), 0), width),
    Math.min(Math.max(Math.round(y), 0), height),
  ];
}

function hasPointCapacity(strokes: readonly Stroke[]): boolean {
  return (
    strokes.reduce((count, stroke) => count + stroke.length, 0) <
    MAX_POINT_COUNT
  );
}

/** Returns `strokes` itself once they are at the server's limits. */
export function startStroke(strokes: Stroke[], point: Point): Stroke[] {
  return strokes.length < MAX_STROKE_COUNT && hasPointCapacity(strokes)
    ? [...strokes, [point]]
    : strokes;
}

/** Appends `point` to the last stroke, unless it is too near the previous one or over the limit. */
export function extendStroke(strokes: Stroke[], point: Point): Stroke[] {
  const stroke = strokes.at(-1);
  const previous = stroke?.at(-1);
  if (!stroke || !previous || !hasPointCapacity(strokes)) {
    return strokes;
  }
  const distance = Math.hypot(point[0] - previous[0], point[1] - previous[1]);
  return distance < MIN_POINT_DISTANCE
    ? strokes
    : [...strokes.slice(0, -1), [...stroke, point]];
}
