import { buildErrorReport } from '../errorReport';

const CONTEXT = { installId: 'install-id', appVersion: '1.0.0', system: { name: 'ios', version: '18.1' } };

test('a report holds the frames and no part of the message', () => {
  const error = new TypeError('No route to\n    at 12 Avenue Thiers (43.66, 6.92)');
  error.stack = `TypeError: ${error.message}\n    at planTrip (address at main.jsbundle:1:234)`;
  expect(buildErrorReport(error, CONTEXT)).toEqual({
    installId: 'install-id',
    errorName: 'TypeError',
    stack: 'at planTrip (address at main.jsbundle:1:234)',
    appVersion: '1.0.0',
    platform: 'ios 18.1',
  });
});

test.each([null, '12 Avenue Thiers', { name: '12 Avenue Thiers' }])('a thrown %j adds nothing to a report', (value) => {
  expect(buildErrorReport(value, CONTEXT)).toMatchObject({ errorName: 'NonError', stack: '' });
});

test('a long stack is cut to the length that the API accepts', () => {
  const error = Object.assign(new RangeError('overflow'), { stack: '    at recurse (bundle:1:1)\n'.repeat(1000) });
  expect(buildErrorReport(error, CONTEXT).stack).toHaveLength(10_000);
});
