import type { Page } from '@playwright/test';
import type { AccountOptions, TestAccount } from '../support';

/** A name presses that button. `account` is null in a group that starts signed out. */
export type Step =
  string | RegExp | ((page: Page, account: TestAccount | null) => Promise<unknown>);

export interface ScreenState {
  /** Unique in the catalogue, and the screenshot's file name. */
  name: string;
  /** Opened from the first screen. Without it, `steps` continue from the previous state. */
  path?: string;
  steps?: readonly Step[];
  /** Text to wait for, where the state follows a request or a timer. */
  expectedText?: string | RegExp;
}

/** States that share one page load. */
export interface ScreenGroup {
  name: string;
  /** Null starts signed out. */
  account: AccountOptions | null;
  states: readonly ScreenState[];
}
