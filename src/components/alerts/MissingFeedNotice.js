import Info from 'lucide-react-native/icons/info';

import { useMissingFeedText } from '../../hooks/alerts/useMissingFeedText';
import { Banner } from '../common';

/** Names the networks without an alert feed, whose absence from the list would otherwise read as normal service. */
export function MissingFeedNotice({ networkIds, style }) {
  const text = useMissingFeedText(networkIds);
  return text && <Banner tone="primary" icon={Info} title={text} style={style} />;
}
