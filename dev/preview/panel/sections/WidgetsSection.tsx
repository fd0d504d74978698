import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { WIDGET_KINDS } from '@/widgets/widgetCatalogue';
import { getWidgetColors } from '@/widgets/widgetColors';
import { createWidgetIconSvg } from '@/widgets/widgetIcons';
import type { WidgetModel } from '@/widgets/widgetModel';
import { buildWidgetModel } from '@/widgets/widgetTimeline';
import { DeviceStyles } from '../DeviceStyles';
import { useDeviceTime } from '../useDeviceTime';
import type { SectionProps } from './sectionProps';

function WidgetTile({ model }: { model: WidgetModel }): ReactElement {
  const colors = getWidgetColors(model.kind, useColorScheme() === 'dark' ? 'dark' : 'light');
  const iconSvg = createWidgetIconSvg(model.kind, colors.tint);
  // Following the link loads the preview at that route, as a deep link launches the app.
  return (
    <a className="widget" href={new URL(model.url).pathname} aria-label={model.accessibilityLabel}>
      <b>
        <img alt="" src={`data:image/svg+xml,${encodeURIComponent(iconSvg)}`} />
        {model.title}
      </b>
      <div>
        <strong>{model.value}</strong>
        <span>{model.detail}</span>
        {model.progress !== undefined && (
          <progress value={model.progress} style={{ color: colors.tint }} />
        )}
      </div>
      <small>{model.updatedLabel}</small>
    </a>
  );
}

export function WidgetsSection({ services }: SectionProps): ReactElement {
  const { snapshot } = useStore(services.widgets.state);
  const now = useDeviceTime();
  return (
    <div className="home-screen">
      <DeviceStyles />
      {WIDGET_KINDS.map((kind) => (
        <WidgetTile key={kind} model={buildWidgetModel(kind, snapshot, now)} />
      ))}
    </div>
  );
}
