import type { WidgetService } from '@/services';
import { createIosWidgetProps, iosWidgets } from '@/widgets/iosWidgets';
import { buildWidgetTimeline } from '@/widgets/widgetTimeline';

export function createWidgetService(): WidgetService {
  return {
    async publishSnapshot(snapshot) {
      for (const { kind, widget } of iosWidgets) {
        widget.updateTimeline(
          buildWidgetTimeline(kind, snapshot).map(({ timestamp, model }) => ({
            date: new Date(timestamp),
            props: createIosWidgetProps(model),
          })),
        );
      }
    },
  };
}
