import { i18n } from '../../locales';
import { createFormatter } from '../formatter';

function formatValue(functionName, value, { language = 'en', is24Hour = true } = {}) {
  const formatter = createFormatter({ t: i18n.getFixedT(language), language, is24Hour, today: '2026-12-01' });
  return formatter[functionName](value).replaceAll('\u00A0', ' ');
}

test.each([
  ['formatTime', '2026-12-01T06:05:59Z', '07:05'],
  ['formatDate', '2026-12-01', 'Tuesday 1 December'],
  ['formatDay', '2026-12-01', 'Today'],
  ['formatDay', '2026-12-02', 'Tomorrow'],
  ['formatDay', '2026-12-03', 'Thu 3 Dec'],
  ['formatDuration', 48, '48 min'],
  ['formatDuration', 65, '1 h 05'],
  ['formatDuration', 120, '2 h'],
  ['formatSpokenDuration', 61, '1 hour 1 minute'],
  ['formatDistance', 434, '430 m'],
  ['formatDistance', 996, '1 km'],
  ['formatDistance', 1240, '1.2 km'],
  ['formatDelay', 0, 'On time'],
  ['formatDelay', -2, '2 min early'],
])('%s(%j) is "%s" in English', (functionName, value, expectedText) => {
  expect(formatValue(functionName, value)).toBe(expectedText);
});

test.each([
  ['formatDate', '2026-12-01', 'mardi 1er décembre'],
  ['formatDate', '2026-12-21', 'lundi 21 décembre'],
  ['formatDistance', 1240, '1,2 km'],
])('%s(%j) is "%s" in French', (functionName, value, expectedText) => {
  expect(formatValue(functionName, value, { language: 'fr' })).toBe(expectedText);
});

test.each([
  ['2026-12-01T00:05:00+01:00', '12:05 AM'],
  ['2026-12-01T12:00:00+01:00', '12:00 PM'],
])('%s is "%s" on a 12-hour clock', (time, expectedText) => {
  expect(formatValue('formatTime', time, { is24Hour: false })).toBe(expectedText);
});
