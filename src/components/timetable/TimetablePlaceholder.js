import { useTimetableNotice } from '../../hooks/timetable/useTimetableNotice';
import { EmptyState, RetryButton, ScreenScrollView, SkeletonRows } from '../common';
import { InstallProgress } from './InstallProgress';

/** Fills a screen that has no timetable yet. */
export function TimetablePlaceholder() {
  const notice = useTimetableNotice();
  return (
    <ScreenScrollView>
      {notice ? (
        <EmptyState icon={notice.icon} tone={notice.tone} title={notice.title} message={notice.message}>
          {notice.phase && <InstallProgress phase={notice.phase} />}
          {notice.action && <RetryButton onPress={notice.action.onPress} />}
        </EmptyState>
      ) : (
        <SkeletonRows />
      )}
    </ScreenScrollView>
  );
}
