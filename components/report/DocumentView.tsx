import { WebView } from 'react-native-webview';

export function DocumentView({ html }: { html: string }) {
  return (
    <WebView
      testID="pdf-preview"
      aria-label="PDF preview"
      source={{ html }}
      nestedScrollEnabled
      javaScriptEnabled={false}
      // An array, since only the iOS wrapper converts a string, and Android crashes on one.
      dataDetectorTypes={['none']}
    />
  );
}
