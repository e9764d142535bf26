import { createElement } from 'react';
import { Platform } from 'react-native';

/** Android's wrapper passes these props on as they are, and the native view takes only its declared types. */
export function WebView(props) {
  const { dataDetectorTypes = [], decelerationRate = 0 } = props;
  if (
    Platform.OS === 'android' &&
    (!Array.isArray(dataDetectorTypes) || typeof decelerationRate !== 'number')
  )
    throw new Error('A prop of RNCWebView has the wrong type');
  return createElement('WebView', props);
}
