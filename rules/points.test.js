import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { TYPED_POINTS, basePoints, cascadingPoints, formatPoints, parsePoints, pointsProblem } from './points.js';

test('Cascading rounds to the nearest half, upward from exactly between', () => {
  assert.deepEqual(
    [1, 2, 3, 4].map((clue) => cascadingPoints(3, clue, 4)),
    [3, 2.5, 1.5, 1],
  );
  assert.deepEqual(
    [1, 2, 3].map((clue) => cascadingPoints(1, clue, 3)),
    [1, 0.5, 0.5],
  );
});

test('a round worth 0 does not fall back on the default', () => {
  assert.equal(basePoints({ defaultPoints: 2 }, { pointsPerQuestion: 0 }), 0);
  assert.equal(basePoints({ defaultPoints: 2 }, { pointsPerQuestion: null }), 2);
});

test('points are read as people type them', () => {
  for (const text of ['2.5', '2,5', '2½', ' 2 ½ ', '+2.50']) assert.equal(parsePoints(text), 2.5);
  assert.deepEqual(['−3', '-½', '-0', ''].map(parsePoints), [-3, -0.5, 0, null]);
  for (const text of ['1,000', '1e2', '0x10', '2.5½', '-', 'two']) assert.equal(parsePoints(text), NaN);
});

test('shown points read back the same', () => {
  const halves = fc.integer({ min: -2000, max: 2000 }).map((count) => count / 2);
  fc.assert(
    fc.property(halves, (points) => parsePoints(formatPoints(points)) === points),
    { seed: 1 },
  );
});

test('typed points are halves from −50 to 100', () => {
  for (const points of [-50, 0, 99.5, 100]) assert.equal(pointsProblem(points, TYPED_POINTS), null);
  for (const points of [-50.5, 101]) assert.equal(pointsProblem(points, TYPED_POINTS), 'Points go from −50 to 100');
  assert.match(pointsProblem(2.3, TYPED_POINTS), /whole or half/);
});
