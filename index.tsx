import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createDeviceServices } from '@/platform/create-device-services';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
