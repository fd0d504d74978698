// Usage: node scripts/build.js [output directory]
// Plain JavaScript, so that the build needs no development dependency.
import { buildServer } from './buildServer.js';

await buildServer(process.argv[2] ?? 'dist');
