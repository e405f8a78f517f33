import { toPosition } from '../../../../dev/testing/tripFixtures';
import { computeBounds } from '../../geo/geometry';
import { chooseLabelAnchors } from '../labelAnchors';

function chooseAnchors(...offsets) {
  const points = offsets.map(toPosition);
  return chooseLabelAnchors(points, computeBounds(points));
}

test('puts the labels of a northbound route beside it', () => {
  chooseAnchors([0, 0], [0, 500], [0, 1000]).forEach((anchor) => expect(anchor).toMatch(/^(left|right)$/));
});

test('puts a label on an eastbound route above or below it', () => {
  expect(chooseAnchors([0, 0], [500, 0], [1000, 0])[1]).toMatch(/^(top|bottom)$/);
});

test('points the labels of both ends to the middle of the route', () => {
  expect(chooseAnchors([0, 0], [500, 1000])).toEqual(['left', 'right']);
});

test('does not point a label at the left edge outwards, although the route leaves that side free', () => {
  expect(chooseAnchors([1000, 600], [0, 0], [1000, -600])[1]).not.toMatch(/right/);
});
