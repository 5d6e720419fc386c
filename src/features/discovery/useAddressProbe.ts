import { useAtomValue } from 'jotai';
import { useState } from 'react';

import type { LoginFailure } from '@controller/session/types';
import type { Endpoint } from '@controller/transports';
import { playHaptic } from '@shared/theme/haptics';
import { useAbortableTask } from '@shared/useAbortableTask';
import { controllerLoginAtom, type LoginTarget } from '@state/login';

type ProbeState =
  | { status: 'idle' }
  | { status: 'probing' }
  | { status: 'failed'; failure: LoginFailure; endpoint: Endpoint };

interface AddressProbe {
  probe: ProbeState;
  startProbe: (endpoint: Endpoint) => Promise<void>;
  /** Aborts a running probe, or clears the failure of the last one. */
  resetProbe: () => void;
}

/** Calls `onFound` only when a supported controller answers. */
export function useAddressProbe(onFound: (target: LoginTarget) => void): AddressProbe {
  const controllerLogin = useAtomValue(controllerLoginAtom);
  const [probe, setProbe] = useState<ProbeState>({ status: 'idle' });
  const { startTask, abortTask } = useAbortableTask();

  function resetProbe(): void {
    abortTask();
    setProbe({ status: 'idle' });
  }

  async function startProbe(endpoint: Endpoint): Promise<void> {
    const signal = startTask();
    setProbe({ status: 'probing' });
    const banner = await controllerLogin.checkBanner(endpoint, null, signal);
    if (signal.aborted) {
      return;
    }
    if (banner.status === 'ok') {
      setProbe({ status: 'idle' });
      onFound({ mac: banner.identity.mac, name: banner.identity.name, endpoint });
    } else {
      playHaptic('error');
      setProbe({ status: 'failed', failure: banner.status, endpoint });
    }
  }

  return { probe, startProbe, resetProbe };
}
