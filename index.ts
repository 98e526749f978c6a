import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/modules/app/App';
import { createDeviceServices } from './src/modules/device/createDeviceServices';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
