const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const UPLOADERS = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * expo-camera reads QR codes with ML Kit, which reports its use to Google. This service only names the uploader, and
 * without it the reports are dropped.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { ensureToolsAvailable, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(ensureToolsAvailable(mod.modResults));
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== UPLOADERS),
      { $: { 'android:name': UPLOADERS, 'tools:node': 'remove' } },
    ];
    return mod;
  });
