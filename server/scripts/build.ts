import { buildServer } from './buildServer';

await buildServer('dist');
