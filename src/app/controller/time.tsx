import type { ReactNode } from 'react';

import { EditorScreen } from '@features/editors/EditorScreen';

export default function TimeRoute(): ReactNode {
  return <EditorScreen section="time" />;
}
