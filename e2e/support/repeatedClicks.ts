/**
 * A button ignores a second press within 100 ms, and Playwright can click sooner than that. This
 * init script keeps a clicked button moving by under a pixel for longer, so that the next
 * `locator.click` on it waits for it to be stable. `dblclick` is not delayed.
 */
export function delayRepeatedClicks(): void {
  addEventListener(
    'click',
    ({ target }) => {
      const button = target instanceof Element ? target.closest('[role="button"]') : null;
      const animation = button?.animate({ top: ['0px', '0.9px'] }, 150);
      // Without a start time the animation holds still for its first frame.
      if (animation) animation.startTime = document.timeline.currentTime;
    },
    { capture: true },
  );
}
