import { registerRootComponent } from 'expo';

import './preview.css';

import App from '../App';
import { openBrowserPhone } from './browserPhone';
import Panel from './Panel';
import { skipOnboarding } from './skipOnboarding';

const query = new URLSearchParams(location.search);
const phone = openBrowserPhone(query);

// For the browser tests, and for trying things from the console.
window.phone = phone;

function Preview() {
    return (
        <div className="preview">
            <main className="phone">
                <App services={phone.services} />
            </main>
            <Panel phone={phone} />
        </div>
    );
}

async function start() {
    if (phone.isNew && query.get('onboarding') === 'skip') await skipOnboarding(phone);
    registerRootComponent(Preview);
}

start();
