import Rules from './Rules';

export const routes = [{ name: 'Rules', component: Rules, options: { title: 'Rules' } }];
