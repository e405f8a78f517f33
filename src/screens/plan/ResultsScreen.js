import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RefreshIndicator, Screen, ScreenScrollView } from '../../components/common';
import { ItineraryList } from '../../components/results/ItineraryList';
import { LocationFailureState } from '../../components/results/LocationFailureState';
import { NoResultState } from '../../components/results/NoResultState';
import { PlanFailureState } from '../../components/results/PlanFailureState';
import { ResultsHeader } from '../../components/results/ResultsHeader';
import { ResultsNotices } from '../../components/results/ResultsNotices';
import { ResultsSkeleton } from '../../components/results/ResultsSkeleton';
import { SortSelector } from '../../components/results/SortSelector';
import { usePlanQuery } from '../../hooks/plan/usePlanQuery';
import { usePlanRequest } from '../../hooks/plan/usePlanRequest';
import { useIsOnline } from '../../hooks/useIsOnline';
import { listSortOrders } from '../../utils/plan/sortItineraries';

/** Plans `route.params.search`. */
export function ResultsScreen({ route, navigation }) {
  const { search } = route.params;
  const { t } = useTranslation('plan');
  const isOnline = useIsOnline();
  const sortOrders = listSortOrders(search.timeMode);
  const [chosenSortOrder, setSortOrder] = useState(null);
  const sortOrder = sortOrders.includes(chosenSortOrder) ? chosenSortOrder : sortOrders[0];
  const { request, locationFailure, refreshPosition } = usePlanRequest(search);

  // A cursor is valid only for the request that returned it, and a change of preference changes the request.
  const [page, setPage] = useState(null);
  const requestKey = JSON.stringify(request);
  const cursor = page?.requestKey === requestKey ? page.cursor : null;
  const openPage = (nextCursor) => setPage({ requestKey, cursor: nextCursor });

  const { data: plan, error, refetch } = usePlanQuery(request, cursor);
  const isLoading = !plan && !error && !locationFailure && isOnline;

  async function refreshResults() {
    await Promise.all([refreshPosition(), request && refetch()]);
  }

  function renderContent() {
    if (isLoading) return <ResultsSkeleton label={t(request ? 'results.planning' : 'results.locating')} />;
    if (locationFailure)
      return <LocationFailureState failure={locationFailure} search={search} onRetry={refreshPosition} />;
    if (!plan) return <PlanFailureState error={error} search={search} onRetry={refetch} />;
    return (
      <>
        <ResultsNotices plan={plan} request={request} hasRefreshFailed={Boolean(error)} onRetry={refetch} />
        {plan.itineraries.length > 0 ? (
          <ItineraryList
            plan={plan}
            request={request}
            sortOrder={sortOrder}
            isFirstPage={cursor === null}
            onOpenPage={openPage}
            onSelect={(itinerary) => navigation.navigate('ItineraryDetail', { itinerary, request, search })}
          />
        ) : (
          <NoResultState
            plan={plan}
            request={request}
            search={search}
            onShowFirstPage={cursor === null ? undefined : () => openPage(null)}
            onChangeSearch={(changes) => navigation.setParams({ search: { ...search, ...changes } })}
          />
        )}
      </>
    );
  }

  return (
    <Screen>
      <ResultsHeader search={search} />
      {(isLoading || plan?.itineraries.length > 0) && (
        <SortSelector sortOrders={sortOrders} value={sortOrder} onChange={setSortOrder} />
      )}
      <ScreenScrollView key={cursor} refreshControl={<RefreshIndicator onRefresh={refreshResults} />}>
        {renderContent()}
      </ScreenScrollView>
    </Screen>
  );
}
