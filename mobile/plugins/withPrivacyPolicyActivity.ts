import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const ACTIVITY_NAME = 'PrivacyPolicyActivity';
const RATIONALE_ACTION = 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE';
const USAGE_ALIAS_NAME = 'ViewPermissionUsageActivity';

function renderActivitySource(packageName: string, policyUrl: string): string {
  return `package ${packageName}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class ${ACTIVITY_NAME} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    startActivity(Intent(Intent.ACTION_VIEW, Uri.parse(${JSON.stringify(policyUrl)})))
    finish()
  }
}
`;
}

/** Android 13 and earlier send `RATIONALE_ACTION`; later versions open the alias. */
function moveRationaleIntents(manifest: AndroidConfig.Manifest.AndroidManifest): void {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const alias = application['activity-alias']?.find(
    ({ $ }) => $?.['android:name'] === USAGE_ALIAS_NAME,
  );
  if (!alias?.$)
    throw new Error(
      `alias=${USAGE_ALIAS_NAME} is missing; list this plugin before react-native-health-connect`,
    );
  alias.$['android:targetActivity'] = `.${ACTIVITY_NAME}`;

  const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
  mainActivity['intent-filter'] = mainActivity['intent-filter']?.filter(
    ({ action }) => !action?.some(({ $ }) => $['android:name'] === RATIONALE_ACTION),
  );
  const otherActivities = (application.activity ?? []).filter(
    ({ $ }) => $['android:name'] !== `.${ACTIVITY_NAME}`,
  );
  application.activity = otherActivities.concat({
    $: {
      'android:name': `.${ACTIVITY_NAME}`,
      'android:exported': 'true',
      'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
    },
    'intent-filter': [{ action: [{ $: { 'android:name': RATIONALE_ACTION } }] }],
  });
}

/** Makes the policy link in Health Connect's permission screens open `policyUrl`, not Home. */
const withPrivacyPolicyActivity: ConfigPlugin<{ packageName: string; policyUrl: string }> = (
  config,
  { packageName, policyUrl },
) => {
  const manifestConfig = withAndroidManifest(config, (modConfig) => {
    moveRationaleIntents(modConfig.modResults);
    return modConfig;
  });
  return withDangerousMod(manifestConfig, [
    'android',
    async (modConfig) => {
      const directory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/java',
        ...packageName.split('.'),
      );
      await mkdir(directory, { recursive: true });
      await writeFile(
        path.join(directory, `${ACTIVITY_NAME}.kt`),
        renderActivitySource(packageName, policyUrl),
      );
      return modConfig;
    },
  ]);
};

export default withPrivacyPolicyActivity;
