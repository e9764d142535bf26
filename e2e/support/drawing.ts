/** The drawing's texts that touch another or leave the frame, as the browser really sets them, slanted or not. */
export const crowdedLabels = (page) =>
  page.getByTestId('layout-diagram').evaluate(async (drawing) => {
    await document.fonts.ready;
    const frame = drawing.getBoundingClientRect();
    const texts = [...drawing.querySelectorAll('text')].map((text) => {
      const { x, y, width, height } = text.getBBox();
      const toScreen = text.getScreenCTM();
      const points = Array.from({ length: 33 }, (_, at) =>
        new DOMPoint(x + (width * Math.floor(at / 3)) / 10, y + (height * (at % 3)) / 2).matrixTransform(
          toScreen,
        ),
      );
      function holds(point) {
        const own = point.matrixTransform(toScreen.inverse());
        return own.x > x && own.x < x + width && own.y > y && own.y < y + height;
      }
      return { words: text.textContent, points, holds };
    });
    const outside = ({ x, y }) => x < frame.left || x > frame.right || y < frame.top || y > frame.bottom;
    return texts
      .filter(
        (text) =>
          text.points.some(outside) || texts.some((other) => other !== text && other.points.some(text.holds)),
      )
      .map(({ words }) => words);
  });
