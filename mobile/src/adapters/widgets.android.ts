import { companionSnapshotSchema, type CompanionSnapshot } from '@cairnwell/core/companion';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import type { WidgetService } from '@/services';
import { renderAndroidWidget } from '@/widgets/androidWidgets';
import { WIDGET_CATALOGUE, WIDGET_KINDS } from '@/widgets/widgetCatalogue';
import { buildWidgetModel } from '@/widgets/widgetTimeline';

const DATABASE_NAME = 'cairnwell-widgets';
const SNAPSHOT_KEY = 'snapshot';

/** Returns null also for a snapshot of another schema version, which the next launch replaces. */
async function readSnapshot(): Promise<CompanionSnapshot | null> {
  const json = await createAsyncStorage(DATABASE_NAME).getItem(SNAPSHOT_KEY);
  return json ? (companionSnapshotSchema.safeParse(JSON.parse(json)).data ?? null) : null;
}

/** Must run when the bundle loads: Android redraws widgets in a headless task, with no screen. */
export function createWidgetService(): WidgetService {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const kind = WIDGET_KINDS.find((item) => WIDGET_CATALOGUE[item].name === widgetInfo.widgetName);
    if (!kind) throw new RangeError(`widgetName=${widgetInfo.widgetName} is unknown`);
    renderWidget(renderAndroidWidget(buildWidgetModel(kind, await readSnapshot(), Date.now())));
  });
  return {
    async publishSnapshot(snapshot) {
      await createAsyncStorage(DATABASE_NAME).setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
      for (const kind of WIDGET_KINDS) {
        await requestWidgetUpdate({
          widgetName: WIDGET_CATALOGUE[kind].name,
          renderWidget: () => renderAndroidWidget(buildWidgetModel(kind, snapshot, Date.now())),
        });
      }
    },
  };
}
