import type { WidgetService } from '@/services';

/** Implemented by widgets.ios.ts and widgets.android.ts. */
export function createWidgetService(): WidgetService;
