import { expectAccessible, expectRoomForContent } from './support/access';
import { enlargeText, inFront, startAsPro, tap, test } from './support/app';
import { TOURS } from './support/tours';

const DEVICES = {
  'at 320 px': { width: 320, height: 568 },
  'at 320 px with 200% text': { width: 320, height: 568, scale: 2 },
  'on a tablet, either way up': { width: 768, height: 1024, turns: true },
};

for (const [device, { scale, turns, ...size }] of Object.entries(DEVICES))
  for (const [subject, tour] of Object.entries(TOURS))
    test(`accessible ${device}: ${subject}`, async ({ page }) => {
      test.slow();
      await page.setViewportSize(size);
      if (scale) await enlargeText(page, scale);
      await startAsPro(page);
      await tour(page, (...testIDs) =>
        test.step(testIDs.join(' > '), async () => {
          await tap(page, ...testIDs.slice(0, -1));
          await inFront(page, testIDs.at(-1)).waitFor();
          await expectAccessible(page);
          await expectRoomForContent(page);
          if (!turns) return;
          const { width, height } = page.viewportSize();
          await page.setViewportSize({ width: height, height: width });
          await expectAccessible(page);
        }),
      );
    });
