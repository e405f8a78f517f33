import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { MINUTE_MS } from '../../config/constants';
import { getNow } from '../../services/clock';
import { selectPreferences } from '../../store/preferencesSlice';
import { recordSearch } from '../../store/recentsSlice';
import { getUsableModes } from '../../utils/plan/planRequest';
import { validateSearch } from '../../utils/plan/validateSearch';
import { useLocation } from '../location/useLocation';
import { useTimetable } from '../timetable/useTimetable';
import { useIsOnline } from '../useIsOnline';

const MY_LOCATION = { isMyLocation: true };
const TIME_STEP_MS = 5 * MINUTE_MS;
/** How far from now each time mode starts, until the rider picks a time. */
const DEFAULT_TIME_OFFSETS_MS = { now: 0, departAt: 0, arriveBy: 60 * MINUTE_MS };

/** Returns the modes chosen on the form. The choice lapses when the preferences that preset it change. */
function useModeSelection() {
  const preferences = useSelector(selectPreferences);
  const [selection, setSelection] = useState(null);
  const { defaultModes } = preferences;
  const modes = selection?.defaultModes === defaultModes ? selection.modes : defaultModes;
  return [getUsableModes(modes, preferences), (nextModes) => setSelection({ defaultModes, modes: nextModes })];
}

/** The state and actions of the Plan form. The places are route params, so that other screens can fill them in. */
export function usePlanForm() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { params = {} } = useRoute();
  const isLocationDenied = useLocation().status === 'denied';
  const networks = useTimetable()?.networks;
  const isOnline = useIsOnline();
  const [modes, setModes] = useModeSelection();
  const [schedule, setSchedule] = useState({ timeMode: 'now', time: null, isTimePicked: false });

  const omitDeniedLocation = (place) => (place?.isMyLocation && isLocationDenied ? null : place);
  const { origin = params.destination?.isMyLocation ? null : MY_LOCATION, destination = null } = params;
  const search = {
    origin: omitDeniedLocation(origin),
    destination: omitDeniedLocation(destination),
    timeMode: schedule.timeMode,
    time: schedule.time,
    modes,
  };

  const editPlace = (target) => navigation.navigate('PlaceSearch', { target });

  function setTimeMode(timeMode) {
    const defaultTime = Math.ceil((getNow() + DEFAULT_TIME_OFFSETS_MS[timeMode]) / TIME_STEP_MS) * TIME_STEP_MS;
    const isTimePicked = schedule.isTimePicked && timeMode !== 'now';
    setSchedule({ timeMode, time: isTimePicked ? schedule.time : defaultTime, isTimePicked });
  }

  /**
   * Opens Results for the form with `places` filled in, or asks for the place that is still missing.
   * Returns the code of the problem that prevents the search, or null.
   */
  function submitSearch(places = {}) {
    const nextSearch = { ...search, ...places };
    nextSearch.origin = omitDeniedLocation(nextSearch.origin);
    nextSearch.destination = omitDeniedLocation(nextSearch.destination);
    navigation.setParams(places);
    if (!nextSearch.origin || !nextSearch.destination) {
      editPlace(nextSearch.origin ? 'destination' : 'origin');
      return null;
    }
    const problemCode = isOnline ? validateSearch(nextSearch, networks) : 'offline';
    if (!problemCode) {
      dispatch(recordSearch(nextSearch));
      navigation.navigate('Results', { search: nextSearch });
    }
    return problemCode;
  }

  return {
    search,
    problemCode: validateSearch(search, networks),
    editPlace,
    swapPlaces: () => navigation.setParams({ origin: search.destination, destination: search.origin }),
    setModes,
    setTimeMode,
    setTime: (time) => setSchedule({ ...schedule, time, isTimePicked: true }),
    submitSearch,
  };
}
