import { useDispatch } from 'react-redux';

import { savedPlaceChanged } from '../../store/savedPlacesSlice';
import { useAppNavigation } from '../useAppNavigation';

export const SAVED_PLACE_NAMES = ['home', 'work'];

/**
 * Returns the function that sets `target` to a place and goes back to Plan.
 *
 * @param {'origin' | 'destination' | 'home' | 'work'} target
 */
export function usePlaceSelection(target) {
  const dispatch = useDispatch();
  const { updatePlan } = useAppNavigation();
  return (place) => {
    if (SAVED_PLACE_NAMES.includes(target)) {
      dispatch(savedPlaceChanged({ name: target, place }));
      updatePlan({});
    } else {
      updatePlan({ [target]: place });
    }
  };
}
