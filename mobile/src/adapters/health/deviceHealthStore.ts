// Metro resolves deviceHealthStore.ios.ts on iOS and this file on Android.
export { healthConnectStore as deviceHealthStore } from './healthConnect';
