import { toPosition } from '../../../../dev/testing/tripFixtures';
import { chooseLabelAnchors } from '../labelAnchors';

const chooseAnchors = (...offsets) => chooseLabelAnchors(offsets.map(toPosition));

test('puts the labels of a northbound route beside it', () => {
  chooseAnchors([0, 0], [0, 500], [0, 1000]).forEach((anchor) => expect(anchor).toMatch(/^(left|right)$/));
});

test('puts a label on an eastbound route above or below it', () => {
  expect(chooseAnchors([0, 0], [500, 0], [1000, 0])[1]).toMatch(/^(top|bottom)$/);
});

test('points the labels of both ends to the middle of the route', () => {
  expect(chooseAnchors([0, 0], [500, 1000])).toEqual(['left', 'right']);
});
