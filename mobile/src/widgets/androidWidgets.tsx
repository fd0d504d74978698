// The library calls components as plain functions, so they can have no hooks or compiler cache.
'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import { getWidgetColors, type ColorScheme, type WidgetColors } from './widgetColors';
import { createWidgetIconSvg } from './widgetIcons';
import type { WidgetModel } from './widgetModel';

/** File names of the fonts that config/widgets.ts copies into the app. */
const REGULAR_FONT = 'Manrope_400Regular';
const BOLD_FONT = 'Manrope_700Bold';

function GoalBar({ progress, colors }: { progress: number; colors: WidgetColors }): ReactElement {
  const percentage = Math.round(progress * 100);
  const shape = { height: 6, borderRadius: 3 };
  return (
    <FlexWidget
      style={{
        ...shape,
        width: 'match_parent',
        flexDirection: 'row',
        marginTop: 6,
        backgroundColor: colors.track,
      }}
    >
      <FlexWidget style={{ ...shape, width: 0, flex: percentage, backgroundColor: colors.tint }} />
      <FlexWidget style={{ ...shape, width: 0, flex: 100 - percentage }} />
    </FlexWidget>
  );
}

function AndroidWidgetLayout({
  model,
  scheme,
}: {
  model: WidgetModel;
  scheme: ColorScheme;
}): ReactElement {
  const colors = getWidgetColors(model.kind, scheme);
  const primaryStyle = { fontFamily: BOLD_FONT, color: colors.text };
  const secondaryStyle = { fontFamily: REGULAR_FONT, color: colors.textSecondary };
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: model.url }}
      accessibilityLabel={model.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        padding: 12,
        borderRadius: 24,
        backgroundColor: colors.surface,
      }}
    >
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
        <SvgWidget
          svg={createWidgetIconSvg(model.kind, colors.tint)}
          style={{ width: 18, height: 18, marginRight: 6 }}
        />
        <TextWidget text={model.title} style={{ ...primaryStyle, fontSize: 14 }} />
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent' }}>
        <TextWidget text={model.value} maxLines={2} style={{ ...primaryStyle, fontSize: 20 }} />
        {model.detail !== undefined && (
          <TextWidget
            text={model.detail}
            maxLines={3}
            truncate="END"
            style={{ ...secondaryStyle, fontSize: 12 }}
          />
        )}
        {model.progress !== undefined && <GoalBar progress={model.progress} colors={colors} />}
      </FlexWidget>
      <TextWidget
        text={model.updatedLabel ?? ''}
        maxLines={1}
        style={{ ...secondaryStyle, fontSize: 11 }}
      />
    </FlexWidget>
  );
}

export function renderAndroidWidget(model: WidgetModel): Record<ColorScheme, ReactElement> {
  return {
    light: <AndroidWidgetLayout model={model} scheme="light" />,
    dark: <AndroidWidgetLayout model={model} scheme="dark" />,
  };
}
