import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CaseSurface } from '@/components/ui/CaseSurface';
import { Deferred } from '@/components/ui/Deferred';
import { useFoldPosture } from '@/hooks/useFoldPosture';
import { useEntitlementUpdates } from '@/hooks/usePlus';
import { useSyncTriggers } from '@/hooks/useSyncTriggers';

/** The lid is not deferred, because it replaces the splash screen. */
function renderScreen({ route, children }: { route: { name: string }; children: ReactElement }): ReactElement {
  return route.name === 'index' ? children : <Deferred fallback={<CaseSurface />}>{children}</Deferred>;
}

/** The screens, and the app-wide subscriptions that need stored data to be loaded. */
export function AppNavigator(): ReactElement {
  useEntitlementUpdates();
  useFoldPosture();
  useSyncTriggers();
  const animation = useReducedMotion() ? 'fade' : 'slide_from_right';
  return (
    // A full-screen back gesture would conflict with swiping between entries and tabs.
    <Stack
      screenLayout={renderScreen}
      screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
    >
      <Stack.Screen name="index" options={{ animation: 'none' }} />
      {/* The lid's own flip reveals the Dex, so it slides in only when a list opens it. */}
      <Stack.Screen
        name="dex"
        options={({ route }) =>
          route.params && 'from' in route.params ? {} : { animation: 'none', gestureEnabled: false }
        }
      />
    </Stack>
  );
}
