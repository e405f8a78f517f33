import BusFront from 'lucide-react-native/icons/bus-front';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Route from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const TABS = [
  { name: 'PlanTab', labelKey: 'tabs.plan', icon: Route },
  { name: 'AroundMeTab', labelKey: 'tabs.aroundMe', icon: LocateFixed },
  { name: 'LinesTab', labelKey: 'tabs.lines', icon: BusFront },
  { name: 'AlertsTab', labelKey: 'tabs.alerts', icon: TriangleAlert },
  { name: 'FavoritesTab', labelKey: 'tabs.favorites', icon: Star },
];
