import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Services } from '@services/createServices';

import { AppProviders } from './AppProviders';

// RootLayout hides the splash screen when the fonts and the stored data are loaded.
void preventAutoHideAsync();

const routeContext = require.context('../app', true, /\.tsx$/);

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
