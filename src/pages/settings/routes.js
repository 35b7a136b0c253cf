import About from './About';
import Automation from './Automation';
import Settings from './Settings';

export const routes = [
    { name: 'Settings', component: Settings },
    { name: 'Automation', component: Automation },
    { name: 'About', component: About },
];
