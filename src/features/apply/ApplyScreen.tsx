import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactNode, useEffect } from 'react';

import { playHaptic } from '@shared/theme/haptics';
import { applySnapshotAtom, isAttemptRunningAtom, leaveApplyAtom } from '@state/apply';
import { sessionAtom } from '@state/session';

import { ProgressScreen } from './progress/ProgressScreen';
import { FailedResult } from './result/FailedResult';
import { NotVerifiedResult } from './result/NotVerifiedResult';
import { VerifiedResult } from './result/VerifiedResult';
import { returnToOverview } from './returnToOverview';

/** Shows the run that Review started. The run ends when this screen unmounts. */
export function ApplyScreen(): ReactNode {
  const hasRun = useAtomValue(sessionAtom)?.status === 'applying';
  const snapshot = useAtomValue(applySnapshotAtom);
  const isAttemptRunning = useAtomValue(isAttemptRunningAtom);
  const leaveApply = useSetAtom(leaveApplyAtom);
  const hasReturnedToReview = snapshot?.outcome?.status === 'returnedToReview';
  usePreventRemove(isAttemptRunning, () => playHaptic('warning'));

  useEffect(() => leaveApply, [leaveApply]);

  useEffect(() => {
    if (!hasRun) {
      returnToOverview();
    } else if (hasReturnedToReview) {
      playHaptic('warning');
      router.replace({ pathname: '/controller/review', params: { from: 'apply' } });
    }
  }, [hasRun, hasReturnedToReview]);

  if (!hasRun || !snapshot) {
    return null;
  }
  const { outcome, steps } = snapshot;
  switch (outcome?.status) {
    case 'verified':
      return <VerifiedResult outcome={outcome} />;
    case 'failed':
      return <FailedResult outcome={outcome} steps={steps} />;
    case 'notVerified':
      return <NotVerifiedResult outcome={outcome} />;
    default:
      return <ProgressScreen snapshot={snapshot} />;
  }
}
