import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState, Screen, ScreenScrollView, StackHeader } from '../common';
import { TimetableGate } from './TimetableGate';

/**
 * The screen for an id that the timetable lacks. `children` are its buttons. While there is no timetable, it shows
 * the install's state instead.
 */
export function NotFoundScreen({ screenTitle, title, message, children }) {
  return (
    <Screen>
      <StackHeader title={screenTitle} />
      <TimetableGate>
        <ScreenScrollView>
          <EmptyState icon={SearchX} title={title} message={message}>
            {children}
          </EmptyState>
        </ScreenScrollView>
      </TimetableGate>
    </Screen>
  );
}
