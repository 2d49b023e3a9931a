/** What each library in the bundle mentions that a phone may lack, and why it is harmless. */
module.exports = {
  // React Native's own parts, which test for these or define them.
  'Metro’s prelude': 'nativePerformanceNow',
  'metro-runtime': 'window',
  '@react-native/js-polyfills': 'window',
  'event-target-shim': 'window',
  react: 'reportError window',
  'react-native': `.localeCompare DebuggerInternal RN$enableMicrotasksInReact URLSearchParams
    VirtualViewMode VirtualViewRenderState __REACT_DEVTOOLS_GLOBAL_HOOK__ document
    nativeFabricUIManager reportError window`,
  scheduler: 'MessageChannel nativeRuntimeScheduler',
  'whatwg-fetch': 'URLSearchParams define self',

  // Each is tested for before it is used.
  '@react-navigation/elements': 'navigator',
  jotai: 'window',
  'qrcode-generator': 'define',
  'react-native-gesture-handler': 'navigator window',
  'react-native-get-random-values': 'RN$Bridgeless',
  'use-latest-callback': 'navigator',

  // It compares screens' names, where any order will do, and defines the last global itself.
  '@react-navigation/core': '.localeCompare navigator',
  '@react-navigation/native': 'REACT_NAVIGATION_DEVTOOLS',
  // index.js provides it.
  uuid: 'crypto',
  // With fixed offsets and English, which is all that core uses, Luxon never reaches it.
  luxon: 'Intl',

  // In parts that the app never calls: migrations, CSS transforms, 22-digit numbers, file parsing.
  kysely: '.localeCompare Buffer',
  'd3-interpolate': 'DOMMatrix WebKitCSSMatrix document',
  'd3-format': '.toLocaleString',
  papaparse: 'FileReaderSync define self window',

  // Sentry's phone package is built on its browser one, and leaves the browser's integrations off.
  '@sentry/browser': `HTMLElement PerformanceObserver URL WebAssembly __SENTRY_DEBUG__
    __SENTRY_RELEASE__ addEventListener document indexedDB window`,
  '@sentry/browser-utils': `Element HTMLElement Node PerformanceEventTiming PerformanceObserver URL
    URLSearchParams __SENTRY_DEBUG__ addEventListener`,
  '@sentry/core': `.getReader DOMError DOMException Element ErrorEvent Event HTMLElement ReadableStream
    TextDecoder URL URLSearchParams __SENTRY_BROWSER_BUNDLE__ __SENTRY_DEBUG__ __SENTRY_TRACING__`,
  '@sentry/react': '__SENTRY_DEBUG__',
  '@sentry/react-native': 'URLSearchParams',
};
