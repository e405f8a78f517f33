import { buildBundle } from '../../../../dev/testing/buildBundle';
import normalizationVectors from '../../../../testdata/search-normalisation.json';
import { createTimetable } from '../../timetable/createTimetable';
import { filterLines } from '../filterLines';
import { normalizeSearchText } from '../normalizeSearchText';
import { getStopSearchIndex, searchStops } from '../searchStops';

const createLine = (networkId, name, stops, mode) => ({
  networkId,
  name,
  mode,
  patterns: [{ stops, times: ['08:00'] }],
});

const timetable = createTimetable(
  buildBundle({
    stops: { 'St-Philippe': { locality: 'Biot', code: '1043' }, Biot: { locality: 'Antibes' } },
    lines: [
      createLine('envibus', '10', ['Chemin des Combes', 'Château', 'Antibes les Pins']),
      createLine('envibus', '02', ['Hôtel de Ville', 'Pôle d’Échanges Antibes', 'St-Philippe']),
      createLine('envibus', 'A', ['Antibes les Pins', 'Pôle d’Échanges Antibes', 'St-Philippe']),
      createLine('palmbus', 'PAD13', ['Hôtel de Ville', 'Gare SNCF de Cannes']),
      createLine('ter', 'C4', ['Grasse', 'Biot', 'Antibes'], 'train'),
    ],
  }),
);

const findStops = (text, near) => searchStops(getStopSearchIndex(timetable), text, { limit: 10, near });

test.each(normalizationVectors)('normalises "$text" as the server does', ({ text, expected }) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

describe('searchStops', () => {
  test.each([
    ['an expanded abbreviation', 'saint philippe', ['St-Philippe']],
    ['an abbreviation', 'ch des combes', ['Chemin des Combes']],
    ['a prefix that is also an abbreviation', 'ch', ['Chemin des Combes', 'Château']],
    ['words in any order', 'cannes gare', ['Gare SNCF de Cannes']],
    ['an extra article', "pole d'echanges d'antibes", ['Pôle d’Échanges Antibes']],
    ['the town', 'philippe biot', ['St-Philippe']],
    ['the stop code', '1043', ['St-Philippe']],
    ['"gare" for a railway station', 'gare de grasse', ['Grasse']],
    ['an omitted letter', 'st philipe', ['St-Philippe']],
    ['transposed letters', 'chtaeau', ['Château']],
    ['punctuation alone', ' - * ', []],
    ['an unknown name', 'zanzibar', []],
  ])('handles %s', (_, text, expectedNames) => {
    expect(findStops(text).map((stop) => stop.name)).toEqual(expectedNames);
  });

  test('ranks the exact name, then a name that starts with the text, then the others', () => {
    expect(findStops('antibes').map((stop) => stop.name)).toEqual([
      'Antibes',
      'Antibes les Pins',
      'Pôle d’Échanges Antibes',
      'Biot',
    ]);
  });

  test('ranks a match on the name before a match on the town', () => {
    expect(findStops('gare antibes').map((stop) => stop.name)).toEqual(['Antibes', 'Biot']);
  });

  test('returns the namesakes of both networks, nearest first', () => {
    const stops = findStops('hotel de ville', timetable.getStop('palmbus:Hôtel de Ville'));
    expect(stops.map((stop) => stop.network.name)).toEqual(['Palm Bus', 'Envibus']);
  });
});

describe('filterLines', () => {
  test.each([
    ['', ['A', '02', '10', 'PAD13', 'C4']],
    ['a', ['A']],
    ['2', ['02']],
    ['13', ['PAD13']],
    ['ligne 10', ['10']],
    ['palm', ['PAD13']],
    ['saint philippe', ['A', '02']],
    ['gare s', ['PAD13']],
    ['99', []],
  ])('filters on "%s"', (text, expectedNames) => {
    expect(filterLines(timetable.lines, text).map((line) => line.shortName)).toEqual(expectedNames);
  });
});
