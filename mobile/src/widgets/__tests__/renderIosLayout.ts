import { runInNewContext } from 'node:vm';
import * as components from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import * as jsxRuntime from 'expo-widgets/bundle/jsx-runtime-stub';

function listTexts(node): string[] {
  if (typeof node === 'string') return [node];
  return [node?.props.children ?? []].flat().flatMap(listTexts);
}

/** Evaluates the compiled `layout` with only the globals that the widget extension provides. */
export function renderIosLayout(layout: string, props: object) {
  const renderLayout = runInNewContext(`(${layout})`, {
    ...jsxRuntime,
    ...components,
    ...modifiers,
  });
  const root = renderLayout(props, { colorScheme: 'dark', widgetFamily: 'systemSmall' });
  const { url } = root.props.modifiers.find((modifier) => modifier.$type === 'widgetURL');
  return { texts: listTexts(root), url };
}
