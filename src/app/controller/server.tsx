import type { ReactNode } from 'react';

import { EditorScreen } from '@features/editors/EditorScreen';

export default function ServerRoute(): ReactNode {
  return <EditorScreen section="server" />;
}
