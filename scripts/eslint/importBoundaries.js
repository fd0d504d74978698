import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Each directory of mobile/src, and the others that it may import. All may import core/. */
const ALLOWED_LAYER_IMPORTS = {
  app: ['features'],
  features: ['data', 'design', 'services', 'i18n'],
  data: ['services'],
  design: ['services', 'i18n'],
  services: [],
  i18n: [],
  widgets: ['design', 'services', 'i18n'],
  adapters: ['design', 'services', 'i18n', 'widgets'],
};

const workspaceZones = [
  {
    target: ['core', 'server', 'mobile'],
    from: ['dev', 'e2e', 'benchmarks', 'scripts'],
    message: 'Production code must not import development code.',
  },
  { target: 'core', from: ['server', 'mobile'], message: 'core/ imports no other workspace.' },
  { target: 'server', from: 'mobile', message: 'Move shared code to core/.' },
  { target: 'mobile', from: 'server', message: 'Move shared code to core/.' },
];

const layerZones = Object.entries(ALLOWED_LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `mobile/src/${layer}`,
  from: 'mobile/src',
  except: [layer, ...allowedLayers],
  message: `${layer}/ may import only: ${[...allowedLayers, 'core'].join(', ')}.`,
}));

const featureNames = readdirSync(path.join(ROOT_DIRECTORY, 'mobile/src/features'));

const featureZones = featureNames.map((featureName) => ({
  target: `mobile/src/features/${featureName}`,
  from: 'mobile/src/features',
  except: [featureName, ...featureNames.map((name) => `${name}/index.ts`)],
  message: 'Import another feature through its index.ts.',
}));

/** Options of the `import/no-restricted-paths` rule. */
export const importBoundaries = {
  basePath: ROOT_DIRECTORY,
  zones: [...workspaceZones, ...layerZones, ...featureZones],
};
