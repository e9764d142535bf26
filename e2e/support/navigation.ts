// A tap returns before the screen that it opens is drawn. A locator would then find the screen that is being left,
// and wait for ever on an element that is hidden a moment later. So each action ends only once the app has drawn.

// Closing a sheet also steps back through the browser's history a moment later, and that aborts a page load begun
// in between. No hand is that quick, so a test's own navigation waits for it.

/** Runs in the page, before a test's clock can take over the frames. */
function offerWaits() {
  const frame = requestAnimationFrame.bind(window);
  // React draws in ordinary tasks, and a background one runs only when none of those is left.
  const drained = () => scheduler.postTask(() => {}, { priority: 'background' });
  window.drawn = async () => {
    await drained();
    await new Promise(frame);
    await drained();
  };

  const go = history.go.bind(history);
  let stepping;
  history.go = (steps) => {
    stepping = new Promise((resolve) => addEventListener('popstate', resolve, { once: true }));
    go(steps);
  };
  window.historyAtRest = async () => {
    await new Promise((resolve) => frame(() => frame(resolve)));
    // A step past the start of the history never lands.
    await Promise.race([stepping, new Promise((resolve) => setTimeout(resolve, 2000))]);
  };
}

/** Resolves once the app has drawn all that it has been asked to. It does not wait for the server or a timer. */
export const untilDrawn = (page) => page.evaluate(() => window.drawn?.());

function wrap(owner, methods, around) {
  for (const method of methods) {
    const original = owner[method];
    owner[method] = function (...options) {
      return around(() => original.apply(this, options), this);
    };
  }
}

async function thenDrawn(act, page) {
  const outcome = await act();
  await untilDrawn(page);
  return outcome;
}

let locatorsWait = false;

export async function actOnlyAtRest(context) {
  await context.addInitScript(offerWaits);
  context.on('page', (page) => {
    wrap(page, ['goto', 'reload', 'goBack', 'goForward'], async (navigate) => {
      await page.evaluate(() => window.historyAtRest?.());
      return thenDrawn(navigate, page);
    });
    wrap(page.keyboard, ['press', 'type', 'insertText'], (act) => thenDrawn(act, page));
    if (locatorsWait) return;
    locatorsWait = true;
    const everyLocator = Object.getPrototypeOf(page.locator('body'));
    wrap(everyLocator, ['click', 'dblclick', 'tap', 'press', 'fill', 'dispatchEvent'], (act, locator) =>
      thenDrawn(act, locator.page()),
    );
  });
}
