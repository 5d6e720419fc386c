/**
 * The web's FlatList mounts rows in an idle callback, which headless Chromium can withhold after a
 * scroll. This module must load before react-native-web, which keeps a reference to the function.
 */
const IDLE_CALLBACK_TIMEOUT_MS = 16;

const requestBrowserIdleCallback = window.requestIdleCallback?.bind(window);

// Safari has no idle callbacks, and react-native-web uses a timer there.
if (requestBrowserIdleCallback) {
  window.requestIdleCallback = (callback, options) =>
    requestBrowserIdleCallback(callback, { timeout: IDLE_CALLBACK_TIMEOUT_MS, ...options });
}
