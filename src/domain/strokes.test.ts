import {
  clampPoint,
  createStrokesPath,
  extendStroke,
  startStroke,
  type Point,
  type Stroke,
} from './strokes';

it('gives a one-point stroke a length, so that it shows as a dot', () => {
  expect(createStrokesPath([[[4, 5]]])).toBe('M4 5h0.1');
});

it('curves a stroke through its midpoints and ends at its last point', () => {
  expect(
    createStrokesPath([
      [
        [0, 0],
        [10, 10],
        [20, 0],
      ],
    ]),
  ).toBe('M0 0Q10 10 15 5L20 0');
});

it('rounds a point and keeps it inside the drawing area', () => {
  expect(clampPoint([-3, 10.6], 100, 50)).toEqual([0, 11]);
  expect(clampPoint([140, 80], 100, 50)).toEqual([100, 50]);
});

it('drops a point that is next to the previous one', () => {
  expect(extendStroke([[[5, 5]]], [6, 5])).toEqual([[[5, 5]]]);
});

it('takes no more than 5,000 points', () => {
  const stroke = Array.from({ length: 5000 }, (): Point => [0, 0]);

  expect(extendStroke([stroke], [50, 50]).flat()).toHaveLength(5000);
});

it('takes no more than 200 strokes', () => {
  const strokes = Array.from({ length: 200 }, (): Stroke => [[0, 0]]);

  expect(startStroke(strokes, [50, 50])).toHaveLength(200);
});
