import { readFileSync } from 'node:fs';
import path from 'node:path';
import configPlugins from '@expo/config-plugins';
import { modifyConfigAsync } from 'expo/config';
import plist from 'plist';
import * as z from 'zod';
import { BUILD_ENVIRONMENT } from './buildSettings';
import { INFO_PLIST_PATH } from './expectations';

const infoSchema = z.object({ CFBundleShortVersionString: z.string() });
const settingSchema = z.coerce.string().transform((value) => value.replaceAll('"', ''));
/** Matches the build configurations of the targets that the phone app embeds. */
const embeddedConfigurationSchema = z.object({
  buildSettings: z.object({
    PRODUCT_BUNDLE_IDENTIFIER: z.string().includes('.app.'),
    MARKETING_VERSION: settingSchema.optional(),
    CURRENT_PROJECT_VERSION: settingSchema.optional(),
  }),
});

/** App Store Connect refuses an embedded target whose version or build differs from the app's. */
function checkTargetVersions(projectDirectory: string): string[] {
  const info = infoSchema.parse(
    plist.parse(readFileSync(path.join(projectDirectory, INFO_PLIST_PATH), 'utf8')),
  );
  const expected = `${info.CFBundleShortVersionString} (${BUILD_ENVIRONMENT.EAS_BUILD_IOS_BUILD_NUMBER})`;
  const project = configPlugins.IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  const configurations = Object.values(project.pbxXCBuildConfigurationSection()).flatMap(
    (configuration) =>
      embeddedConfigurationSchema.safeParse(configuration).data?.buildSettings ?? [],
  );
  if (configurations.length === 0) return ['no embedded target has a build configuration'];
  return configurations.flatMap((settings) => {
    const actual = `${settings.MARKETING_VERSION} (${settings.CURRENT_PROJECT_VERSION})`;
    return actual === expected
      ? []
      : `target=${settings.PRODUCT_BUNDLE_IDENTIFIER} has version=${actual}, expected=${expected}`;
  });
}

/** Makes the call with which `eas init` stores the project id, which verifies that it is read back. */
async function checkProjectLink(projectDirectory: string): Promise<string[]> {
  const { type, message } = await modifyConfigAsync(
    projectDirectory,
    { extra: { eas: { projectId: crypto.randomUUID() } } },
    { skipPlugins: true },
  );
  return type === 'success' ? [] : [`eas init cannot store its projectId: ${message}`];
}

export async function checkEasBuild(projectDirectory: string): Promise<string[]> {
  return [...checkTargetVersions(projectDirectory), ...(await checkProjectLink(projectDirectory))];
}
