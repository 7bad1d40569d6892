const CPU_THROTTLE_RATE = 4;
const SETTLE_MS = 1500;
const TAP_MS = 80;
const SCROLL_GESTURE = { x: 195, y: 700, yDistance: -1500, speed: 1500 };

/** Runs in the page. The browser reports only tasks of 50 ms or more. */
function observeLongTasks() {
  globalThis.longTaskDurations = [];
  new PerformanceObserver((list) =>
    globalThis.longTaskDurations.push(...list.getEntries().map(({ duration }) => duration)),
  ).observe({ type: 'longtask' });
  new MutationObserver((_records, observer) => {
    if (!document.querySelector('[data-testid="app-root"] button')) return;
    globalThis.firstScreenTime = performance.now();
    observer.disconnect();
  }).observe(document, { childList: true, subtree: true });
}

export function getMedian(values) {
  return [...values].sort((left, right) => left - right)[Math.floor(values.length / 2)];
}

/** Call it before the page loads. Throttling applies only inside a measurement. */
export async function createProfiler(page) {
  const session = await page.context().newCDPSession(page);
  await page.addInitScript(observeLongTasks);

  async function runThrottled(action) {
    await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLE_RATE });
    await action();
    await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  }

  /** Returns the longest main-thread task that follows `action`, or 0 if none reached 50 ms. */
  async function measureLongestTask(action) {
    await page.waitForTimeout(SETTLE_MS / 3);
    await page.evaluate(() => (globalThis.longTaskDurations = []));
    await runThrottled(async () => {
      await action();
      await page.waitForTimeout(SETTLE_MS);
    });
    return Math.max(0, ...(await page.evaluate(() => globalThis.longTaskDurations)));
  }

  return {
    measureLongestTask,
    /** The locator is resolved first, because resolving it also runs on the page's main thread. */
    async measureTap(locator) {
      await locator.scrollIntoViewIfNeeded();
      const { x, y, width, height } = await locator.boundingBox();
      const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
      return measureLongestTask(async () => {
        await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
        await page.waitForTimeout(TAP_MS);
        await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      });
    },
    measureScroll() {
      return measureLongestTask(() => session.send('Input.synthesizeScrollGesture', SCROLL_GESTURE));
    },
    async measureReload() {
      await page.waitForTimeout(SETTLE_MS);
      await runThrottled(async () => {
        await page.reload();
        await page.waitForFunction(() => globalThis.firstScreenTime, undefined, { polling: 250 });
      });
      return page.evaluate(() => globalThis.firstScreenTime);
    },
    async measureHeapBytes() {
      await session.send('HeapProfiler.collectGarbage');
      return (await session.send('Runtime.getHeapUsage')).usedSize;
    },
  };
}
