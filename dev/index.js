import { registerRootComponent } from 'expo';

import { openBrowserPhone } from './browserPhone';
import Preview from './Preview';
import { skipOnboarding } from './skipOnboarding';

const query = new URLSearchParams(location.search);
const phone = openBrowserPhone(query);

// For the browser tests, and for trying things from the console.
window.phone = phone;

async function start() {
    if (phone.isNew && query.get('onboarding') === 'skip') await skipOnboarding(phone);
    registerRootComponent(() => <Preview phone={phone} />);
}

start();
