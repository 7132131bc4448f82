import type { QueueService } from '@pare/contracts';
import { create } from 'zustand';

const NOTICE_DURATION_MS = 8_000;

/** The queue resumes the moment that the user returns, so its banner outlasts the pause. */
export const usePauseNoticeStore = create(() => ({ isVisible: false }));

export function trackBackgroundPauses(queues: QueueService): void {
  let wasPaused = false;
  let hideTimer: ReturnType<typeof setTimeout> | undefined;
  queues.subscribe(() => {
    const isPaused = queues.getQueues().some((queue) => queue.pauseReason === 'background');
    if (isPaused === wasPaused) {
      return;
    }
    wasPaused = isPaused;
    clearTimeout(hideTimer);
    if (isPaused) {
      usePauseNoticeStore.setState({ isVisible: true });
    } else {
      hideTimer = setTimeout(
        () => usePauseNoticeStore.setState({ isVisible: false }),
        NOTICE_DURATION_MS,
      );
    }
  });
}
