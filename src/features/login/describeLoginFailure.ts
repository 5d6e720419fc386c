import { formatSshEndpoint } from '@controller/network/endpoint';
import { formatSubnet, isOutsideSubnet } from '@controller/network/subnet';
import type { Endpoint, WiredLink } from '@controller/transports';
import type { Translate } from '@shared/i18n/translate';

import type { LoginError } from './loginState';

const ASSUMED_CONTROLLER_PREFIX = 24;

interface FailureContext {
  t: Translate;
  endpoint: Endpoint;
  link: WiredLink;
}

interface FailureDescription {
  title: string;
  message: string;
}

/** Null when the link does not explain why `endpoint` is silent. */
function describeLinkFault({ t, endpoint, link }: FailureContext): FailureDescription | null {
  if (!('ip' in link)) {
    return {
      title: t(`login.failure.${link.status}.title`),
      message: t(`login.failure.${link.status}.message`),
    };
  }
  if (!isOutsideSubnet(endpoint.host, link)) {
    return null;
  }
  // A controller announces no prefix. One at least as long as the phone's gives disjoint subnets.
  const prefix = Math.max(link.prefix, ASSUMED_CONTROLLER_PREFIX);
  return {
    title: t('login.failure.otherSubnet.title'),
    message: t('login.failure.otherSubnet.message', {
      controllerSubnet: formatSubnet({ ip: endpoint.host, prefix }),
      phoneSubnet: formatSubnet(link),
    }),
  };
}

export function describeLoginFailure(
  failure: Exclude<LoginError, 'canceled'>,
  context: FailureContext,
): FailureDescription {
  const { t, endpoint } = context;
  const linkFault = failure === 'noAnswer' ? describeLinkFault(context) : null;

  return (
    linkFault ?? {
      title: t(`login.failure.${failure}.title`),
      message: t(`login.failure.${failure}.message`, { address: formatSshEndpoint(endpoint) }),
    }
  );
}
