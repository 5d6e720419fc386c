import type { ReactNode } from 'react';

import { EditorScreen } from '@features/editors/EditorScreen';

export default function SecurityRoute(): ReactNode {
  return <EditorScreen section="security" />;
}
