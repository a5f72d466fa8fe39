export interface FailureControls<Method extends string> {
  /** Makes one call of `method` reject with `error`, after `skipCount` calls that succeed. */
  failNext(method: Method, error?: Error, skipCount?: number): void;
}

interface FailureInjector<Method extends string> extends FailureControls<Method> {
  throwIfFailing(method: Method): void;
}

export function createFailureInjector<Method extends string>(): FailureInjector<Method> {
  const failures = new Map<Method, { error: Error; skipCount: number }>();
  return {
    failNext(method, error = new Error(`${method} failed`), skipCount = 0) {
      failures.set(method, { error, skipCount });
    },
    throwIfFailing(method) {
      const failure = failures.get(method);
      if (!failure) return;
      if (failure.skipCount > 0) {
        failure.skipCount -= 1;
        return;
      }
      failures.delete(method);
      throw failure.error;
    },
  };
}
