import { buildDeepLink, parseDeepLink } from '../deepLinks';

test.each([
  ['mimosa://stop/envibus:12', { name: 'StopDepartures', params: { stopId: 'envibus:12' } }],
  ['mimosa:///line/ter%3AC4/?utm=qr#top', { name: 'LineDetail', params: { lineId: 'ter:C4' } }],
  ['mimosa://alert/100%', { name: 'AlertDetail', params: { alertId: '100%' } }],
  ['mimosa://stop', { name: 'StopDepartures', params: { stopId: '' } }],
  ['mimosa://trip', { name: 'ActiveTrip' }],
  ['mimosa://', null],
  ['mimosa://stops/1', null],
  ['mimosa://expo-development-client/?url=x', null],
  ['https://example.com/stop/1', null],
])('parses %s', (url, expectedRoute) => {
  expect(parseDeepLink(url)).toEqual(expectedRoute);
});

test('an id with reserved characters survives a round trip', () => {
  const stopId = 'ter:StopPoint:OCETrain TER/87?é#';
  expect(parseDeepLink(buildDeepLink('stop', stopId)).params).toEqual({ stopId });
});
