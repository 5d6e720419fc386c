import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';

import { playHaptic } from '@shared/theme/haptics';
import { controllerLoginAtom, type LoginTarget } from '@state/login';
import { servicesAtom } from '@state/services';
import { startSessionAtom } from '@state/sessionActions';

import { createLoginFlow, type LoginFlow } from './loginFlow';
import type { LoginState } from './loginState';

function playStateHaptic(state: LoginState): void {
  if (state.status === 'connected') {
    playHaptic('success');
  } else if (state.status === 'keyChanged') {
    playHaptic('warning');
  } else if (state.status === 'idle' && state.error !== null) {
    playHaptic('error');
  }
}

/** The flow keeps the `target` of the first render. Unmounting cancels its attempt. */
export function useLoginFlow(target: LoginTarget): [LoginState, LoginFlow] {
  const { trustedHosts, diagnostics } = useAtomValue(servicesAtom);
  const controllerLogin = useAtomValue(controllerLoginAtom);
  const startSession = useSetAtom(startSessionAtom);
  const [flow] = useState(() =>
    createLoginFlow(target, { controllerLogin, trustedHosts, diagnostics, startSession }),
  );
  const [state, setState] = useState(flow.getSnapshot);

  useEffect(() => {
    const subscription = flow.addSnapshotListener(() => {
      setState(flow.getSnapshot());
      playStateHaptic(flow.getSnapshot());
    });
    return () => {
      subscription.remove();
      flow.cancelLogin();
    };
  }, [flow]);

  return [state, flow];
}
