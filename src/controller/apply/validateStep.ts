import { failAttempt } from './failAttempt';
import { findConflicts } from './findConflicts';
import { planRun, type RunPlan } from './planRun';
import { refreshSession } from './refreshSession';
import type { RunContext } from './runContext';
import type { FailedOutcome, ReturnedToReviewOutcome } from './types';
import { undoStoredChange } from './undoStoredChange';
import {
  getNewHost,
  hasNewPassword,
  overrideSecurity,
  type ConfigChange,
} from '../config/configChange';
import { parseConfigDraft } from '../config/parseConfigDraft';
import type { ControllerConfig } from '../config/types';
import { isInSubnet } from '../network/subnet';

/** Long enough for the second ARP request or SYN, which follows a lost one after 1 s. */
const ADDRESS_PROBE_TIMEOUT_MS = 1_200;

type ValidationResult =
  { status: 'valid'; plan: RunPlan } | ReturnedToReviewOutcome | FailedOutcome;

async function checkNewAddress(
  { discovery, signal, state }: RunContext,
  change: ConfigChange,
): Promise<'ok' | 'addressInUse' | 'blockedByVpn'> {
  const host = getNewHost(change);
  const { link } = discovery.getSnapshot();
  if (host === null || !('ip' in link) || !isInSubnet(host, link)) {
    return 'ok';
  }
  if (host === link.ip) {
    return 'addressInUse';
  }
  const endpoint = { host, port: state.session.endpoint.port };
  const probe = await discovery.probeEndpoint(endpoint, ADDRESS_PROBE_TIMEOUT_MS, signal);
  switch (probe.status) {
    case 'noAnswer':
      return 'ok';
    case 'blockedByVpn':
      return 'blockedByVpn';
    case 'controller':
      return probe.identity.mac === state.session.mac ? 'ok' : 'addressInUse';
    default:
      return 'addressInUse';
  }
}

async function recordPlannedWrite(
  { request, signal }: RunContext,
  { change, stepNames }: RunPlan,
  requestedConfig: ControllerConfig,
): Promise<'ok' | 'recordFailed'> {
  const hasWrite = stepNames.includes('write') || stepNames.includes('disableSsh');
  if (!hasWrite || signal.aborted) {
    return 'ok';
  }
  try {
    await request.onBeforeWrite({
      previousConfig: change.previousConfig,
      targetConfig: overrideSecurity(requestedConfig, { newPassword: null }),
      hasNewPassword: hasNewPassword(change),
    });
    return 'ok';
  } catch {
    return 'recordFailed';
  }
}

export async function runValidateStep(context: RunContext): Promise<ValidationResult> {
  const { discovery, progress, request, state } = context;
  progress.setStepStatus('validate', 'running');
  const refreshStatus = await refreshSession(context);
  if (refreshStatus !== 'ok') {
    return failAttempt(context, { step: 'validate', code: refreshStatus });
  }

  const { activeConfig } = state.session;
  const { link } = discovery.getSnapshot();
  const { draft, confirmedWarnings } = request;
  const { targetConfig, errors, warnings } = parseConfigDraft(activeConfig, draft, link);
  const conflictingFields = findConflicts(request.session.activeConfig, activeConfig, draft, link);
  const areWarningsConfirmed = warnings.every((warning) =>
    confirmedWarnings.some(({ field, code }) => field === warning.field && code === warning.code),
  );
  if (conflictingFields.length > 0 || errors.length > 0 || !areWarningsConfirmed) {
    await undoStoredChange(state);
    progress.setStepStatus('validate', 'failed');
    return { status: 'returnedToReview', activeConfig, conflictingFields };
  }

  const plan = planRun(state, targetConfig);
  const addressStatus = await checkNewAddress(context, plan.change);
  if (addressStatus !== 'ok') {
    return failAttempt(context, { step: 'validate', code: addressStatus });
  }
  const recordStatus = await recordPlannedWrite(context, plan, targetConfig);
  if (recordStatus !== 'ok') {
    return failAttempt(context, { step: 'validate', code: recordStatus });
  }
  progress.setStepNames(plan.stepNames);
  progress.setStepStatus('validate', 'ok');
  return { status: 'valid', plan };
}
