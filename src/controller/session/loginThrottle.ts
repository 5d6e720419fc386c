const MAX_REJECTION_COUNT = 3;
export const LOGIN_PAUSE_MS = 30_000;

interface LoginThrottle {
  getPauseEndMs: (mac: string) => number | null;
  recordRejection: (mac: string) => void;
  recordSuccess: (mac: string) => void;
}

export function createLoginThrottle(): LoginThrottle {
  const rejectionCountByMac = new Map<string, number>();
  const pauseEndMsByMac = new Map<string, number>();

  return {
    getPauseEndMs(mac) {
      const pauseEndMs = pauseEndMsByMac.get(mac);
      return pauseEndMs !== undefined && Date.now() < pauseEndMs ? pauseEndMs : null;
    },

    recordRejection(mac) {
      const rejectionCount = (rejectionCountByMac.get(mac) ?? 0) + 1;
      if (rejectionCount < MAX_REJECTION_COUNT) {
        rejectionCountByMac.set(mac, rejectionCount);
      } else {
        rejectionCountByMac.delete(mac);
        pauseEndMsByMac.set(mac, Date.now() + LOGIN_PAUSE_MS);
      }
    },

    recordSuccess(mac) {
      rejectionCountByMac.delete(mac);
    },
  };
}
