import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import type { Endpoint } from '@controller/transports';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Banner } from '@shared/ui/Banner';
import { wiredLinkAtom } from '@state/snapshots';

import { describeLoginFailure } from './describeLoginFailure';
import type { LoginError } from './loginState';

interface LoginFailureBannerProps {
  /** Renders nothing for null and for `canceled`. */
  failure: LoginError | null;
  endpoint: Endpoint;
}

export function LoginFailureBanner({ failure, endpoint }: LoginFailureBannerProps): ReactNode {
  const { t } = useTranslation();
  const link = useAtomValue(wiredLinkAtom);

  if (failure === null || failure === 'canceled') {
    return null;
  }
  return <Banner tone="danger" {...describeLoginFailure(failure, { t, endpoint, link })} />;
}
