/**
 * `foreground` is input events, storage transactions and the renders that follow them.
 * `background` is requests, frame callbacks and debounce timers.
 */
export type WorkKind = 'foreground' | 'background';

declare global {
  interface Window {
    /** Undefined in a page without `trackPendingWork`. */
    pendingWorkCounts?: Record<WorkKind, number>;
  }
}

export const TRACKER_OPTIONS = {
  /** On the top root element during foreground work of the top document. */
  topAttribute: 'data-work-pending',
  /** As `topAttribute`, for the wide preview's frame. */
  frameAttribute: 'data-frame-work-pending',
  /** A timer with a longer delay is not counted. Tests poll for widgets and the watch (700 ms). */
  maxDebounceMs: 500,
  /** While `sessionStorage` has this key, a timer of `minTimeoutMs` or more is extended. */
  extensionKey: 'e2e:extendTimeouts',
  minTimeoutMs: 3000,
  extensionMs: 60_000,
};

/** Init script. Counts the app's asynchronous work at the browser's APIs. */
export function trackPendingWork(options: typeof TRACKER_OPTIONS): void {
  const counts = { foreground: 0, background: 0 };
  window.pendingWorkCounts = counts;

  function addCount(kind: WorkKind, delta: number): void {
    counts[kind] += delta;
    const attribute = window === window.top ? options.topAttribute : options.frameAttribute;
    window.top?.document.documentElement.toggleAttribute(attribute, counts.foreground > 0);
  }

  /** Returns the function that ends the work, after the tasks that its completion queues. */
  function startWork(kind: WorkKind): () => void {
    addCount(kind, 1);
    // React's render tasks have a higher priority, and `page.clock` does not replace `scheduler`.
    return () => void scheduler.postTask(() => addCount(kind, -1), { priority: 'background' });
  }

  function observeResults<Method extends (...parameters: never[]) => unknown>(
    method: Method,
    handleResult: (result: ReturnType<Method>) => void,
  ): Method {
    return new Proxy(method, {
      apply(target, receiver, parameters) {
        const result: ReturnType<Method> = Reflect.apply(target, receiver, parameters);
        handleResult(result);
        return result;
      },
    });
  }

  function trackRequest(request: Promise<unknown>): void {
    const endWork = startWork('background');
    request.then(endWork, endWork);
  }

  function trackStorageCall(target: EventTarget, finalEventTypes: string[]): void {
    const endWork = startWork('foreground');
    for (const eventType of finalEventTypes) target.addEventListener(eventType, endWork);
  }

  /** A second timer ends the work, so that a cancelled timer needs no tracking. */
  function trackTimers(): void {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply(startTimer, _receiver, [handler, delayMs = 0, ...parameters]) {
        const isExtended =
          delayMs >= options.minTimeoutMs && sessionStorage.getItem(options.extensionKey);
        const extensionMs = isExtended ? options.extensionMs : 0;
        const timer = startTimer(handler, delayMs + extensionMs, ...parameters);
        if (delayMs <= options.maxDebounceMs) startTimer(startWork('background'), delayMs);
        return timer;
      },
    });
    const { requestAnimationFrame: requestFrame, requestIdleCallback: requestIdle } = window;
    window.requestAnimationFrame = observeResults(requestFrame, () =>
      requestFrame(startWork('background')),
    );
    window.requestIdleCallback = observeResults(requestIdle, () =>
      requestIdle(startWork('background')),
    );
  }

  for (const eventType of ['click', 'input', 'keyup', 'visibilitychange']) {
    addEventListener(eventType, () => startWork('foreground')(), { capture: true });
  }
  indexedDB.open = observeResults(indexedDB.open, (request) =>
    trackStorageCall(request, ['success', 'error']),
  );
  IDBDatabase.prototype.transaction = observeResults(
    IDBDatabase.prototype.transaction,
    (transaction) => trackStorageCall(transaction, ['complete', 'abort']),
  );
  window.fetch = observeResults(window.fetch, trackRequest);
  Response.prototype.json = observeResults(Response.prototype.json, trackRequest);
  Response.prototype.text = observeResults(Response.prototype.text, trackRequest);
  // After `page.clock` has replaced the timers, and before the app's deferred script runs.
  document.addEventListener('readystatechange', trackTimers, { once: true });
}
