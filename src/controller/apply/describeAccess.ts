import type { RunContext } from './runContext';
import type { AccessUncertainty } from './types';
import { getNewHost, hasNewPassword, isSwitchToDhcp } from '../config/configChange';

function getPasswordState({ request, state }: RunContext): AccessUncertainty['passwordState'] {
  if (state.session.password !== request.session.password) {
    return 'new';
  }
  return state.storedChange && hasNewPassword(state.storedChange) ? 'either' : 'old';
}

/** Where the controller is or may be, and which password it may have, now or after a restart. */
export function describeAccess(context: RunContext): AccessUncertainty {
  const { session, storedChange } = context.state;
  const { host } = session.endpoint;
  const newHost = storedChange && getNewHost(storedChange);
  return {
    possibleHosts: newHost === null || newHost === host ? [host] : [host, newHost],
    isAddressUnknown: storedChange !== null && isSwitchToDhcp(storedChange),
    passwordState: getPasswordState(context),
  };
}
