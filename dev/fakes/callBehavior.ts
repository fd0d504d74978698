export type CallBehavior = 'succeed' | 'fail' | 'hang';

/** Resolves, rejects or stays pending, as a native call can. */
export async function simulateCall(behavior: CallBehavior, callName: string): Promise<void> {
  if (behavior === 'fail') throw new Error(`simulated failure of callName=${callName}`);
  if (behavior === 'hang') await new Promise(() => undefined);
}
