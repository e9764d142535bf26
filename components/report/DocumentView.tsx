import { WebView } from 'react-native-webview';

export function DocumentView({ html }: { html: string }) {
  return (
    <WebView
      testID="pdf-preview"
      aria-label="PDF preview"
      source={{ html }}
      javaScriptEnabled={false}
      dataDetectorTypes="none"
    />
  );
}
