export interface PermissionControls {
  /** Sets the answer to later requests. Denying also revokes an earlier grant. */
  setPermission(answer: 'granted' | 'denied'): void;
  getPermissionRequestCount(): number;
}

export interface FakePermission {
  controls: PermissionControls;
  /** False until the first request, as on a fresh install. */
  isGranted(): boolean;
  request(): Promise<boolean>;
}

/** A system permission whose prompt the user accepts, unless `setPermission` says otherwise. */
export function createFakePermission(): FakePermission {
  let isAccepted = true;
  let requestCount = 0;
  return {
    controls: {
      setPermission(answer) {
        isAccepted = answer === 'granted';
      },
      getPermissionRequestCount: () => requestCount,
    },
    isGranted: () => requestCount > 0 && isAccepted,
    async request() {
      requestCount += 1;
      return isAccepted;
    },
  };
}
