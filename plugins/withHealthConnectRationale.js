const { withMainActivity } = require('expo/config-plugins');

const FUNCTION_NAME = 'routeHealthRationale';
const ON_CREATE_PATTERN = /^ {2}override fun onCreate\(savedInstanceState: Bundle\?\) \{$/m;

function buildMethods(url) {
	return `  private fun ${FUNCTION_NAME}(intent: android.content.Intent) {
    val rationaleActions = listOf(
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
      "android.intent.action.VIEW_PERMISSION_USAGE",
    )
    if (rationaleActions.any { it == intent.action }) {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${url}")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    ${FUNCTION_NAME}(intent)
    super.onNewIntent(intent)
  }
`;
}

/**
 * Health Connect opens the main activity to show the privacy policy, with an intent that has no
 * URL. This turns that intent into a deep link to the privacy statement.
 */
module.exports = function withHealthConnectRationale(config) {
	return withMainActivity(config, (modConfig) => {
		const activity = modConfig.modResults;
		if (activity.contents.includes(FUNCTION_NAME)) return modConfig;
		if (!ON_CREATE_PATTERN.test(activity.contents)) {
			throw new Error(`${activity.path} has no onCreate that matches ${ON_CREATE_PATTERN}.`);
		}
		const methods = buildMethods(`${config.scheme}://legal/privacy`);
		activity.contents = activity.contents.replace(
			ON_CREATE_PATTERN,
			(onCreate) => `${methods}\n${onCreate}\n    ${FUNCTION_NAME}(intent)`,
		);
		return modConfig;
	});
};
