import { registerRootComponent } from 'expo';

import './preview.css';

import App from '../App';
import { openBrowserPhone } from './browserPhone';
import Panel from './Panel';

const phone = openBrowserPhone(new URLSearchParams(location.search));

// For the browser tests, and for trying things from the console.
window.phone = phone;

registerRootComponent(function Preview() {
    return (
        <div className="preview">
            <main className="phone">
                <App services={phone.services} />
            </main>
            <Panel phone={phone} />
        </div>
    );
});
