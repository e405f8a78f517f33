import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** Each severity has its own shape, so that colour is not the only cue. */
export const SEVERITY_STYLES = {
  info: { icon: Info, tone: 'primary' },
  warning: { icon: TriangleAlert, tone: 'warning' },
  severe: { icon: OctagonAlert, tone: 'error' },
};

/** An upcoming alert is grey, as service is still normal. */
export function getBannerTone({ state, severity }) {
  return state === 'upcoming' ? 'neutral' : SEVERITY_STYLES[severity].tone;
}
