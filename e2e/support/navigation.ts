// Closing a sheet steps back through the browser's history a moment later, and that aborts a page load begun in
// between. No hand is that quick, so a test's own navigation waits for it.

function noteStepsBack() {
  const go = history.go.bind(history);
  const frame = requestAnimationFrame.bind(window);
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

export async function navigateOnlyAtRest(context) {
  await context.addInitScript(noteStepsBack);
  context.on('page', (page) => {
    for (const method of ['goto', 'reload', 'goBack']) {
      const navigate = page[method].bind(page);
      page[method] = async (...options) => {
        await page.evaluate(() => window.historyAtRest?.());
        return navigate(...options);
      };
    }
  });
}
