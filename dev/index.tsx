import '@expo/metro-runtime';
import '@/dev/preview.css';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/AppRoot/AppRoot';
import { createDevServices } from '@/dev/devServices';
import { DevPanel } from '@/dev/panel/DevPanel';
import { SimulatedScanBadge } from '@/dev/scan/SimulatedScanBadge';

const services = createDevServices();

// Browser tests and screenshots set the stand-ins through this handle.
Object.assign(globalThis, { devServices: services });

registerRootComponent(() => (
  <>
    <AppRoot services={services} />
    <SimulatedScanBadge recognizer={services.recognizer} />
    <DevPanel services={services} />
  </>
));
