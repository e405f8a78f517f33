import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Building2 from 'lucide-react-native/icons/building-2';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hospital from 'lucide-react-native/icons/hospital';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import TreePalm from 'lucide-react-native/icons/tree-palm';

export const SAVED_PLACE_ICONS = { home: House, work: BriefcaseBusiness };

const PLACE_KIND_ICONS = {
  street: Signpost,
  locality: Building2,
  school: GraduationCap,
  hospital: Hospital,
  beach: TreePalm,
  venue: Landmark,
};

/** Returns the icon of a geocoder result's `kind`. */
export function getPlaceKindIcon(kind) {
  return PLACE_KIND_ICONS[kind] ?? MapPin;
}
