import { registerRootComponent } from 'expo';

import { deviceServices } from '~/services/device';

import App from './App';

// Any web page can fire a link, so a link opens a screen and does no more.
const linking = { prefixes: ['sotto://'], config: { screens: { Home: 'home' } } };

registerRootComponent(function Sotto() {
    return <App services={deviceServices} linking={linking} />;
});
