let printed: HTMLIFrameElement | undefined;

/** Opens the browser's print dialog, which also saves a PDF. expo-print would print the app's own page. */
export async function sharePdf(name: string, html: string): Promise<void> {
  // Some browsers return from print() with the dialog still open, so a frame stays until the next export.
  printed?.remove();
  const frame = (printed = document.createElement('iframe'));
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  // The dialog names the file after the top page, and may open only after print() has returned.
  const { title } = document;
  frame.contentWindow?.addEventListener('afterprint', () => (document.title = title));
  document.title = name;
  frame.contentWindow?.print();
}
