import { useEffect, useReducer, useState } from 'react';

import Surfaces from '../surfaces/Surfaces';
import Actions from './Actions';
import Eavesdropper from './Eavesdropper';
import Faults from './Faults';
import NetworkPicker from './NetworkPicker';
import Select from './Select';
import SentOut from './SentOut';
import SystemSettings, { MoreSettings } from './SystemSettings';

const MINUTE_MS = 60_000;

/** A reminder falls due, and a widget's check expires, with no event. */
const REDRAW_MS = 10_000;

const PHONES = Object.entries({ iphone: 'iPhone', android: 'Android' });

function withQuery(name, value) {
    const query = new URLSearchParams(location.search);
    query.set(name, value);
    return `?${query}`;
}

function useRedraw(phone) {
    const [, redraw] = useReducer(count => count + 1, 0);
    useEffect(() => phone.onChange(redraw), [phone]);
    useEffect(() => {
        const timer = setInterval(redraw, REDRAW_MS);
        return () => clearInterval(timer);
    }, []);
}

/** Plays the user outside the app, and the world around the phone. */
export default function Panel({ phone }) {
    const [open, setOpen] = useState(false);
    useRedraw(phone);
    const appIsOpen = phone.appRunId() !== null;

    return (
        <aside className={open ? 'panel open' : 'panel'} aria-label="Simulator">
            <button className="fold" aria-label="Simulator" aria-expanded={open} onClick={() => setOpen(!open)} />
            <div className="columns">
                <div className="column">
                    <section>
                        <h1>Sotto preview</h1>
                        <p>
                            This is the real app on a simulated phone and network. Nothing leaves this page, and your DNS is
                            not changed.
                        </p>
                        <Select
                            label="Phone"
                            options={PHONES}
                            value={phone.kind}
                            onChange={kind => location.assign(withQuery('phone', kind))}
                        />
                        <NetworkPicker phone={phone} />
                        <div className="buttons">
                            <span>Skip ahead</span>
                            <button onClick={() => phone.passTime(15 * MINUTE_MS)}>15 minutes</button>
                            <button onClick={() => phone.passTime(60 * MINUTE_MS)}>1 hour</button>
                        </div>
                        <div className="buttons">
                            <span>Sotto</span>
                            <button onClick={() => (appIsOpen ? phone.closeApp() : phone.foreground())}>
                                {appIsOpen ? 'Close the app' : 'Reopen the app'}
                            </button>
                        </div>
                    </section>
                    <Eavesdropper phone={phone} />
                    <SystemSettings phone={phone} />
                    <div>
                        <MoreSettings phone={phone} />
                        <Faults phone={phone} />
                    </div>
                    <footer>
                        <a href={withQuery('device', 'b')} target="_blank" rel="noreferrer">
                            Open a second phone
                        </a>
                        <button onClick={phone.erase}>Erase this phone</button>
                    </footer>
                </div>
                <div className="column">
                    <Surfaces phone={phone} />
                    <SentOut phone={phone} />
                    <Actions phone={phone} />
                </div>
            </div>
        </aside>
    );
}
