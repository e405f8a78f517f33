import { useTranslation } from 'react-i18next';

/** Returns a function that gives a place's name in the rider's language. */
export function usePlaceLabel() {
  const { t } = useTranslation();
  return (place) => (place.isMyLocation ? t('myLocation') : place.label);
}
