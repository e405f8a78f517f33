import { PLAN_TIMEOUT_MS } from '../../config/constants';

/** @typedef {import('../api').components['schemas']} Schemas */

/**
 * @param {Schemas['PlanRequest']} request
 * @returns {Promise<Schemas['PlanResponse']>}
 */
export async function fetchPlan(api, request, signal) {
  const { data } = await api.post('/plan', request, { signal, timeout: PLAN_TIMEOUT_MS });
  return data;
}

/** A failure is not retried automatically: a second attempt would double the wait before the Retry button. */
export function getPlanQuery(api, request) {
  return { queryKey: ['plan', request], queryFn: ({ signal }) => fetchPlan(api, request, signal), retry: false };
}
