/** The drawing's texts that touch another or leave the frame, as the browser really sets them. */
export const crowdedLabels = (page) =>
  page.getByTestId('layout-diagram').evaluate(async (drawing) => {
    await document.fonts.ready;
    const frame = drawing.getBoundingClientRect();
    const texts = [...drawing.querySelectorAll('text')].map((text) => [
      text.textContent,
      text.getBoundingClientRect(),
    ]);
    const touch = (p, q) => p.left < q.right && q.left < p.right && p.top < q.bottom && q.top < p.bottom;
    const outside = (box) =>
      box.left < frame.left || box.right > frame.right || box.top < frame.top || box.bottom > frame.bottom;
    return texts
      .filter(([, box], at) => outside(box) || texts.slice(at + 1).some(([, other]) => touch(box, other)))
      .map(([text]) => text);
  });
