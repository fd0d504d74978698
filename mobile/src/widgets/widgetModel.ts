// The iOS layout registry loads this module, and resolves only relative imports.
import { companionText } from '../i18n/companion';
import { WIDGET_CATALOGUE, type WidgetKind } from './widgetCatalogue';

/** An absent field is omitted, never null or undefined: iOS stores it in a property list. */
export interface WidgetContent {
  /** Replaces the catalogue's title. */
  title?: string;
  value: string;
  detail?: string;
  /** From 0 to 1. */
  progress?: number;
}

/** Everything that a widget draws, on either platform and in the preview. */
export interface WidgetModel extends WidgetContent {
  kind: WidgetKind;
  title: string;
  url: string;
  updatedLabel?: string;
  accessibilityLabel: string;
}

export function createWidgetModel(
  kind: WidgetKind,
  content: WidgetContent & Pick<WidgetModel, 'updatedLabel'>,
  path: string = kind,
): WidgetModel {
  const title = content.title ?? WIDGET_CATALOGUE[kind].title;
  const lines = [title, content.value, content.detail, content.updatedLabel];
  return {
    ...content,
    kind,
    title,
    url: `cairnwell:///${path}`,
    accessibilityLabel: lines.filter(Boolean).join(', '),
  };
}

export function createEmptyWidgetModel(kind: WidgetKind): WidgetModel {
  return createWidgetModel(kind, { value: companionText.setUp });
}
