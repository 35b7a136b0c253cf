import Onboarding from './Onboarding';
import Setup from './Setup';

export const routes = [
    { name: 'Onboarding', component: Onboarding, options: { title: 'Sotto', headerShown: false } },
    { name: 'Setup', component: Setup, options: { title: 'DNS setting' } },
];
