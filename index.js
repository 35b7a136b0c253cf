import { registerRootComponent } from 'expo';

import { linking } from '~/pages/home/routes';
import { deviceServices } from '~/services/device';

import App from './App';

registerRootComponent(function Sotto() {
    return <App services={deviceServices} linking={linking} />;
});
