import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const ON_CREATE = '  override fun onCreate(savedInstanceState: Bundle?) {';

function createActivitySource(url: string): string {
  return `  private fun redirectHealthRationale(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
      intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${url}")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    redirectHealthRationale(intent)
    super.onNewIntent(intent)
  }

${ON_CREATE}
    redirectHealthRationale(intent)`;
}

/** Health Connect's privacy policy link sends an intent without a URL. This turns it into `url`. */
const withHealthPrivacyLink: ConfigPlugin<{ url: string }> = (config, { url }) =>
  withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ON_CREATE))
      throw new Error('MainActivity has no onCreate method to extend');
    if (!contents.includes('redirectHealthRationale'))
      modConfig.modResults.contents = contents.replace(ON_CREATE, createActivitySource(url));
    return modConfig;
  });

export default withHealthPrivacyLink;
