import path from 'node:path';
import { ROOT_DIRECTORY } from '../expoCli';

/** Kept after a run, so that a failure can be inspected. */
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/native');

/** Replaces mobile/.env, so that the result does not depend on local settings. */
export const BUILD_ENVIRONMENT = {
  EAS_BUILD_IOS_BUILD_NUMBER: '47',
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
};
