import { DEVICES, expectAccessible, expectRoomForContent } from './support/access';
import { enlargeText, inFront, startAsPro, tap, test } from './support/app';
import { TOURS } from './support/tours';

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
