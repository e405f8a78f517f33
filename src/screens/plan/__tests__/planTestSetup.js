import { act, screen } from '@testing-library/react-native';

import { startFakeApi } from '../../../../dev/fake-api';
import { setClock } from '../../../../dev/testing/buildItinerary';
import { renderWithApp } from '../../../../dev/testing/render';

export const HOME = { label: 'Home', lat: 43.6, lon: 7.05, stopId: null };
export const OFFICE = { label: 'Office', lat: 43.61, lon: 7.06, stopId: null };

export const getButton = (name) => screen.getByRole('button', { name });
export const findButton = (name) => screen.findByRole('button', { name });

/** Gives each test of the file a fake API with its default responses, and a clock at 08:00. */
export function setUpPlanTests() {
  let fakeApi;
  beforeAll(async () => {
    fakeApi = await startFakeApi();
  });
  beforeEach(() => {
    fakeApi.reset();
    setClock('08:00');
  });
  afterAll(() => fakeApi.close());

  return {
    async openScreen(name, params, { platform, actions } = {}) {
      const app = await renderWithApp(null, { actions, platform: { apiUrl: fakeApi.url, ...platform } });
      await act(async () => app.navigationRef.navigate(name, params));
      return app;
    },
    setResponse: (route, response) => fakeApi.setResponse(route, response),
    listRequests: (path) => fakeApi.requests.filter((request) => request.path === path),
  };
}
