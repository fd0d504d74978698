import configPlugins from '@expo/config-plugins';
import * as z from 'zod';
import type { NativeExpectations } from './expectations';

/** A section maps each id to an object, and `<id>_comment` to text. */
const objectsSchema = z.object({
  PBXCopyFilesBuildPhase: z.record(
    z.string(),
    z.object({ files: z.array(z.object({ comment: z.string() })) }).or(z.string()),
  ),
  PBXNativeTarget: z.record(
    z.string(),
    z
      .object({ name: z.string(), buildPhases: z.array(z.object({ value: z.string() })) })
      .or(z.string()),
  ),
});

function listEmbeddedProducts(
  objects: z.infer<typeof objectsSchema>,
  targetName: string,
): string[] {
  return Object.values(objects.PBXNativeTarget)
    .flatMap((target) =>
      typeof target === 'object' && target.name === targetName ? target.buildPhases : [],
    )
    .map(({ value }) => objects.PBXCopyFilesBuildPhase[value])
    .flatMap((phase) => (typeof phase === 'object' ? phase.files : []))
    .map(({ comment }) => comment.replace(/ in .*/, ''));
}

/** Returns a message for each Xcode target that does not embed exactly the expected products. */
export function checkEmbedding(areas: NativeExpectations[], projectDirectory: string): string[] {
  const project = configPlugins.IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  const objects = objectsSchema.parse(project.hash.project.objects);
  const targetNames = new Set(areas.flatMap((area) => Object.keys(area.iosEmbeddedProducts ?? {})));
  return [...targetNames].flatMap((name) => {
    const expected = areas
      .flatMap((area) => area.iosEmbeddedProducts?.[name] ?? [])
      .sort()
      .join();
    const actual = listEmbeddedProducts(objects, name).sort().join();
    return actual === expected
      ? []
      : `target=${name} embeds products=${actual}, expected=${expected}`;
  });
}
