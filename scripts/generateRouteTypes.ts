import { runExpoCommand } from './expoCli';

// Expo's documented way to write .expo/types/router.d.ts without starting Metro.
runExpoCommand(['customize', 'tsconfig.json']);
