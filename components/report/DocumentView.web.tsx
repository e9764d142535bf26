export function DocumentView({ html }: { html: string }) {
  return (
    <iframe
      // A new frame for each document: loading one into the old frame would add a step to the browser's Back.
      key={html}
      data-testid="pdf-preview"
      title="PDF preview"
      sandbox="allow-same-origin"
      srcDoc={html}
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
