// The iOS layout registry loads this module at build time, and resolves only relative imports.
import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  privacySensitive,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import { WIDGET_CATALOGUE, WIDGET_KINDS, type WidgetKind } from './widgetCatalogue';
import { getWidgetColors, type ColorScheme, type WidgetColors } from './widgetColors';
import { createEmptyWidgetModel, type WidgetModel } from './widgetModel';

const SYMBOL_NAMES = { medication: 'calendar', water: 'drop', weight: 'scalemass' } as const;

interface IosWidgetProps extends WidgetModel, Record<ColorScheme, WidgetColors> {
  symbolName: (typeof SYMBOL_NAMES)[WidgetKind];
}

/** Runs in the widget extension, where nothing of this module's scope exists. */
function IosWidgetLayout(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const colors = environment.colorScheme === 'dark' ? props.dark : props.light;
  // A quantity shrinks to fit, so that its unit never wraps onto a line of its own.
  const valueLineCount = props.kind === 'medication' ? 2 : 1;
  const createTextStyle = (size: number, weight: 'regular' | 'bold', lineCount: number) => [
    font({ size, weight, design: 'rounded' }),
    foregroundStyle(weight === 'bold' ? colors.text : colors.textSecondary),
    lineLimit(lineCount),
    minimumScaleFactor(0.7),
  ];
  return (
    <VStack
      alignment="leading"
      spacing={3}
      modifiers={[
        accessibilityElement('ignore'),
        accessibilityLabel(props.accessibilityLabel),
        containerBackground(colors.surface, 'widget'),
        widgetURL(props.url),
      ]}
    >
      <HStack spacing={6}>
        <Image systemName={props.symbolName} size={15} color={colors.tint} />
        <Text modifiers={createTextStyle(14, 'bold', 1)}>{props.title}</Text>
        <Spacer minLength={0} />
      </HStack>
      <Spacer minLength={0} />
      <VStack alignment="leading" spacing={3} modifiers={[privacySensitive()]}>
        <Text modifiers={createTextStyle(22, 'bold', valueLineCount)}>{props.value}</Text>
        {props.detail ? (
          <Text modifiers={createTextStyle(13, 'regular', 3)}>{props.detail}</Text>
        ) : null}
        {props.progress === undefined ? null : (
          <ProgressView value={props.progress} modifiers={[tint(colors.tint)]} />
        )}
      </VStack>
      <Spacer minLength={0} />
      {props.updatedLabel ? (
        <Text modifiers={createTextStyle(11, 'regular', 1)}>{props.updatedLabel}</Text>
      ) : null}
    </VStack>
  );
}

export function createIosWidgetProps(model: WidgetModel): IosWidgetProps {
  return {
    ...model,
    symbolName: SYMBOL_NAMES[model.kind],
    light: getWidgetColors(model.kind, 'light'),
    dark: getWidgetColors(model.kind, 'dark'),
  };
}

export const iosWidgets = WIDGET_KINDS.map((kind) => ({
  kind,
  widget: createWidget(
    WIDGET_CATALOGUE[kind].name,
    IosWidgetLayout,
    createIosWidgetProps(createEmptyWidgetModel(kind)),
  ),
}));
