import SearchX from 'lucide-react-native/icons/search-x';

import { Button, EmptyState, Screen, ScreenScrollView, StackHeader } from '../common';
import { TimetableGate } from './TimetableGate';

/** The screen for an id that the timetable lacks. While there is no timetable, it shows the install's state instead. */
export function NotFoundScreen({ screenTitle, title, message, action }) {
  return (
    <Screen>
      <StackHeader title={screenTitle} />
      <TimetableGate>
        <ScreenScrollView>
          <EmptyState icon={SearchX} title={title} message={message}>
            <Button {...action} />
          </EmptyState>
        </ScreenScrollView>
      </TimetableGate>
    </Screen>
  );
}
