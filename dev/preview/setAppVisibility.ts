/** Moves the app to the background or foreground; react-native-web derives `AppState` from this. */
export function setAppVisibility(isVisible: boolean): void {
  if (isVisible) Reflect.deleteProperty(document, 'visibilityState');
  else Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}
