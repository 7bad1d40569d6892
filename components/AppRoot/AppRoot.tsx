import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState, type ReactElement } from 'react';

import { AppProviders } from '@/components/AppRoot/AppProviders';
import { createAppStore } from '@/redux/store';
import type { Services } from '@/services/services';

// Both entry points share these routes, and Expo CLI accepts no router root outside its own project.
const routeContext = require.context('../../app', true, /\.tsx$/);

// RootLayout hides the splash screen once fonts and stored data have loaded.
void preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <AppProviders services={services} store={store}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
