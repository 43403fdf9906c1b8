/** Timings taken inside the page, so that they leave out Playwright's own queries. */

/** Runs in the page. `waitForText(text)` resolves with the time of the first frame that shows it. */
function installProbes() {
  const { document, MutationObserver, performance, requestAnimationFrame } = globalThis;

  globalThis.waitForPaint = () =>
    new Promise((resolve) =>
      requestAnimationFrame(() => setTimeout(() => resolve(performance.now()))),
    );

  globalThis.waitForText = (text) =>
    new Promise((resolve) => {
      const hasText = ({ addedNodes }) =>
        [...addedNodes].some((node) => node.textContent?.includes(text));
      new MutationObserver((mutations, observer) => {
        if (!mutations.some(hasText)) return;
        observer.disconnect();
        resolve(globalThis.waitForPaint());
      }).observe(document, { childList: true, subtree: true });
    });

  document.addEventListener(
    'pointerdown',
    (event) => (globalThis.pressTime = event.timeStamp),
    true,
  );

  globalThis.keystrokeDurations = [];
  document.addEventListener(
    'input',
    async ({ timeStamp }) =>
      globalThis.keystrokeDurations.push((await globalThis.waitForPaint()) - timeStamp),
    true,
  );
}

async function addProbes(page) {
  await page.evaluate(installProbes);
  await page.addInitScript(installProbes);
}

/**
 * Runs `action` with the CPU slowed `slowdown` times. Returns its `result`, and the main thread's
 * `cpuMs`, which other load on the machine hardly affects.
 */
async function measureCpu(page, action, slowdown = 1) {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable', { timeDomain: 'threadTicks' });
  await session.send('Emulation.setCPUThrottlingRate', { rate: slowdown });
  const result = await action();
  const { metrics } = await session.send('Performance.getMetrics');
  const cpuMs = metrics.find(({ name }) => name === 'TaskDuration').value * 1000;
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await session.detach();
  return { result, cpuMs };
}

/** Returns the time from each keystroke to its frame, since the previous call. */
const takeKeystrokeDurations = (page) =>
  page.evaluate(async () => {
    await globalThis.waitForPaint();
    return globalThis.keystrokeDurations.splice(0);
  });

const getMedian = (values) =>
  values.toSorted((left, right) => left - right)[Math.floor(values.length / 2)];

module.exports = { addProbes, getMedian, measureCpu, takeKeystrokeDurations };
