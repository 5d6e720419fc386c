import type { ReactNode } from 'react';

import { Screen } from '@shared/ui/screen/Screen';

export default function IndexRoute(): ReactNode {
  return (
    <Screen title="Controllers" titleVariant="largeInToolbar">
      {null}
    </Screen>
  );
}
