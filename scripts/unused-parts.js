// Metro bundles all that a library's index names, used or not. A release build leaves these parts out.
// Each is cut only where an index passes it on, so a library's own use of a file keeps it in.
// ESLint holds the app to each library's `used` names. To use another, add it there and take its file off `cut`.
const { Buffer } = require('node:buffer');

const REACT_NATIVE_UNUSED =
  `ActionSheetIOS DrawerLayoutAndroid Modal PermissionsAndroid PushNotificationIOS Switch ToastAndroid
  TouchableHighlight TouchableWithoutFeedback Vibration`.split(/\s+/);

const LIBRARIES = {
  'react-native': {
    unused: REACT_NATIVE_UNUSED,
    cut: { index: new RegExp(`/(?:${REACT_NATIVE_UNUSED.join('|')})$|/virtualcollection/`) },
  },
  'react-native-reanimated': {
    used: ['default', 'useAnimatedStyle', 'useReducedMotion', 'useSharedValue', 'withTiming'],
    cut: {
      index:
        /^\.\/(?:layoutReanimation|screenTransition|interpolateColor|interpolation|jestUtils|PropAdapters|component\/.*)$/,
      Animated: /^\.\/component\/(?:FlatList|Image|ScrollView|Text)$/,
      'animation/index': /^\.\/(?:clamp|decay|repeat|spring)$/,
      'hook/index':
        /^\.\/use(?:Animated(?:Keyboard|Reaction|ScrollHandler|Sensor)|DerivedValue|FrameCallback|ScrollOffset|Timestamp)$/,
      // Called only in development.
      'platform-specific/workletsVersion': /validate-worklets-version$/,
    },
  },
  'react-native-gesture-handler': {
    used: ['GestureDetector', 'GestureHandlerRootView', 'usePanGesture'],
    cut: {
      index: /^\.\/(?:components\/(?!GestureHandlerRootView)|handlers\/(?!gestureHandlerCommon))/,
      'v3/index': /^\.\/components$/,
      'v3/hooks/gestures/index': /\/use(?!Pan)\w+Gesture$/,
      'v3/detectors/index': /^\.\/VirtualDetector\//,
      // Drawn only for a gesture made with the old Gesture object.
      'v3/detectors/GestureDetector': /gestures\/GestureDetector$/,
    },
  },
  'react-native-svg': {
    used: [
      'default',
      'Circle',
      'ClipPath',
      'Defs',
      'G',
      'Line',
      'Path',
      'Polygon',
      'Polyline',
      'Rect',
      'Text',
    ],
    cut: {
      ReactNativeSVG: /^\.\/(?:xml|fabric|deprecated|utils\/fetchData)$/,
      elements:
        /^\.\/elements\/(?:filters\/.*|.*Gradient|ForeignObject|Image|Marker|Mask|Pattern|Stop|Symbol|Use)$/,
    },
  },
  'react-native-screens': { used: [], cut: { index: /^\.\/components\/tabs$/ } },
  'expo-router': {
    unused: ['Color', 'DrawerRouter', 'ExperimentalStack', 'TabRouter', 'Tabs'],
    cut: {
      index: /^\.\/color$/,
      exports: /^\.\/layouts\/(?:Tabs|experimental-stack)$/,
      'react-navigation/routers/index': /^\.\/(?:Drawer|Tab)Router$/,
      'react-navigation/bottom-tabs/index': /^\.\/(?:navigators|views|TransitionConfigs)\//,
    },
  },
};

const LIBRARY_FILE = /node_modules\/([\w-]+)\/(?:(?:src|build|lib\/module)\/)?(.+)\.[jt]sx?$/;

/** Whether `request`, as imported by the file at `importer`, is left out. */
function isUnused(importer, request) {
  const [, library, file] = LIBRARY_FILE.exec(importer.replaceAll('\\', '/')) ?? [];
  return LIBRARIES[library]?.cut[file]?.test(request.replace(/(?:\/index)?\.js$/, '')) ?? false;
}

/** What the app calls as `v.name`. Valibot is one file, so its other exports are dropped, and the compiler drops their code. */
const VALIBOT_USED =
  `array boolean check custom decimal digits fallback finite flatten getDotPath integer intersect is
  lazy length literal looseObject maxLength maxValue minLength minValue nonEmpty normalize nullable nullish number object
  optional parse parseJson picklist pipe record regex safeInteger safeParse string toLowerCase transform trim tuple
  tupleWithRest union unknown`.split(/\s+/);

const withoutUnusedExports = (file, source) =>
  /valibot.dist.index\.mjs$/.test(file)
    ? Buffer.from(String(source).replace(/^export \{.*\};$/m, `export { ${VALIBOT_USED} };`))
    : source;

module.exports = { LIBRARIES, VALIBOT_USED, isUnused, withoutUnusedExports };
