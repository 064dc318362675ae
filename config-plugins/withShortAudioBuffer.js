const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// iOS defaults to about 1,024 frames (21 ms), which is more than a cable's whole round trip, and
// react-native-audio-api has no setting for it.
const PREFERRED_FRAME_COUNT = 256;
const SAMPLE_RATE = 48000;

/**
 * Asks iOS for a short audio I/O buffer at launch. The prebuild fails if AppDelegate.swift lacks an anchor.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withShortAudioBuffer(config) {
  return withAppDelegate(config, (appDelegateConfig) => {
    const sourceWithImport = CodeGenerator.mergeContents({
      tag: 'plughop-audio-import',
      src: appDelegateConfig.modResults.contents,
      newSrc: 'import AVFAudio',
      anchor: /^import React$/,
      offset: 0,
      comment: '//',
    }).contents;

    appDelegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'plughop-audio-buffer',
      src: sourceWithImport,
      newSrc: `    try? AVAudioSession.sharedInstance().setPreferredIOBufferDuration(${PREFERRED_FRAME_COUNT}.0 / ${SAMPLE_RATE}.0)`,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;

    return appDelegateConfig;
  });
};
