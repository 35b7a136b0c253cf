import { registerRootComponent } from 'expo';

import { deviceServices } from '~/services/device';

import App from './App';

registerRootComponent(function Sotto() {
    return <App services={deviceServices} />;
});
