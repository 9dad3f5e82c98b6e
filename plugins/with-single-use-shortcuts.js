const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const CLEAR_SHORTCUT_SOURCE = `\
    val isRelaunch = savedInstanceState != null ||
      (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isRelaunch && intent.action == "expo.modules.quickactions.SHORTCUT") {
      intent.action = android.content.Intent.ACTION_MAIN
    }`;

/**
 * Android recreates an activity with the intent that first started it, and expo-quick-actions reports
 * that intent's shortcut again. Returning to the app would then stop the timer that it had started.
 */
module.exports = function withSingleUseShortcuts(config) {
  return withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'single-use-shortcuts',
      src: activityConfig.modResults.contents,
      newSrc: CLEAR_SHORTCUT_SOURCE,
      anchor: /override fun onCreate\(savedInstanceState: Bundle\?\) \{/,
      offset: 1,
      comment: '    //',
    }).contents;
    return activityConfig;
  });
};
