import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createDeviceServices } from '@/device-services';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
