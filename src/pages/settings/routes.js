import About from './About';
import Automation from './Automation';
import ImportSetup from './ImportSetup';
import PrivacyPolicy from './PrivacyPolicy';
import Settings from './Settings';
import ShareSetup from './ShareSetup';

export const routes = [
    { name: 'Settings', component: Settings },
    { name: 'ShareSetup', component: ShareSetup, options: { title: 'Share set-up' } },
    { name: 'ImportSetup', component: ImportSetup, options: { title: 'Import set-up' } },
    { name: 'Automation', component: Automation },
    { name: 'About', component: About },
    { name: 'PrivacyPolicy', component: PrivacyPolicy, options: { title: 'Privacy policy' } },
];
