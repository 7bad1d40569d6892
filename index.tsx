import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/AppRoot/AppRoot';
import { createProductionServices } from '@/services/productionServices';

const services = createProductionServices();

registerRootComponent(() => <AppRoot services={services} />);
