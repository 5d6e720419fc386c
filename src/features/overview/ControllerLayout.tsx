import { Stack, useIsFocused, useSegments } from 'expo-router';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { type ReactNode, useEffect, useState } from 'react';

import { returnToDiscovery } from '@shared/returnToDiscovery';
import { playHaptic } from '@shared/theme/haptics';
import { useMotion } from '@shared/theme/useMotion';
import { leaveApplyAtom } from '@state/apply';
import { sessionAtom } from '@state/session';
import { endSessionAtom } from '@state/sessionActions';

/** The profile form opens above these routes and returns to them. */
const SESSION_SEGMENTS: readonly (string | undefined)[] = ['controller', 'profiles'];

const endRunAndSessionAtom = atom(null, (_get, set) => {
  set(leaveApplyAtom);
  set(endSessionAtom);
});

export function ControllerLayout(): ReactNode {
  const hasSession = useAtomValue(sessionAtom) !== null;
  const isFocused = useIsFocused();
  // A link can leave this layout mounted under other screens. It must not join a later session.
  const [hasSessionEnded, setHasSessionEnded] = useState(false);
  if (!hasSession && !hasSessionEnded) {
    setHasSessionEnded(true);
  }

  useEffect(() => {
    if (hasSessionEnded && isFocused) {
      returnToDiscovery();
    }
  }, [hasSessionEnded, isFocused]);

  return hasSessionEnded ? null : <SessionStack />;
}

/** Ends the session when it unmounts, or when a link opens another part of the app above it. */
function SessionStack(): ReactNode {
  const { isReduced } = useMotion();
  const status = useAtomValue(sessionAtom)?.status;
  const endRunAndSession = useSetAtom(endRunAndSessionAtom);
  const isSessionRoute = SESSION_SEGMENTS.includes(useSegments()[0]);

  useEffect(
    () => (isSessionRoute ? endRunAndSession : undefined),
    [isSessionRoute, endRunAndSession],
  );

  useEffect(() => {
    if (status === 'lost') {
      playHaptic('error');
    }
  }, [status]);

  return (
    <Stack screenOptions={{ headerShown: false, animation: isReduced ? 'none' : 'default' }}>
      <Stack.Screen name="index" />
      <Stack.Screen name="apply" options={{ gestureEnabled: false }} />
    </Stack>
  );
}
