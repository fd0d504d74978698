import { ANDROID_MANIFEST_PATH, type NativeExpectations } from '../expectations';

export const storageExpectations: NativeExpectations = {
  generatedFiles: { [ANDROID_MANIFEST_PATH]: ['android:allowBackup="false"'] },
};
