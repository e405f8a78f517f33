import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { buildItinerary, buildRide, setClock } from '../../../../dev/testing/buildItinerary';
import { renderWithApp } from '../../../../dev/testing/render';
import { ItineraryCard } from '../ItineraryCard';

test('a new minute re-renders only the card that shows a countdown', async () => {
  setClock('08:00:10');
  const onRender = jest.fn();
  const renderCard = (departure, isHighlighted) => (
    <Profiler id={departure} onRender={onRender}>
      <ItineraryCard
        itinerary={buildItinerary(buildRide('A', departure, '09:00'))}
        searchDate="2026-12-01"
        isHighlighted={isHighlighted}
      />
    </Profiler>
  );
  await renderWithApp(
    <>
      {renderCard('08:20', true)}
      {renderCard('08:40', false)}
    </>,
  );
  await screen.findByText('Leave in 19 min');
  onRender.mockClear();

  act(() => setClock('08:01:10'));

  expect(onRender.mock.calls.map(([departure]) => departure)).toEqual(['08:20']);
});
