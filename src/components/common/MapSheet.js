import BottomSheet from '@gorhom/bottom-sheet';

import { MapSheetBackground } from './MapSheetBackground';
import { MapSheetHandle } from './MapSheetHandle';

const DEFAULT_SNAP_POINTS = ['30%', '55%', '90%'];

/** A draggable sheet over a map. It accepts the props and the ref of @gorhom/bottom-sheet. */
export function MapSheet({ snapPoints = DEFAULT_SNAP_POINTS, ...sheetProps }) {
  return (
    <BottomSheet
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      // By default the sheet is one accessibility element, which hides its content from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={MapSheetBackground}
      handleComponent={MapSheetHandle}
      {...sheetProps}
    />
  );
}
