import { ANDROID_MANIFEST_PATH, type NativeExpectations } from '../expectations';

export const speechExpectations: NativeExpectations = {
  bundledSources: { shared: ['src/adapters/speech.ts'] },
  androidPermissions: ['android.permission.RECORD_AUDIO'],
  iosUsageDescriptions: ['NSMicrophoneUsageDescription', 'NSSpeechRecognitionUsageDescription'],
  generatedFiles: { [ANDROID_MANIFEST_PATH]: ['android.speech.RecognitionService'] },
};
