import { ANDROID_MANIFEST_PATH, type NativeExpectations } from '../expectations';

export const storageExpectations: NativeExpectations = {
  bundledSources: { shared: ['src/adapters/secureStorage.ts'] },
  generatedFiles: { [ANDROID_MANIFEST_PATH]: ['android:allowBackup="false"'] },
};
