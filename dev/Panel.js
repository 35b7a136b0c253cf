import { useEffect, useReducer, useState } from 'react';

import { NETWORKS } from '../test/standIns/internet';
import Actions from './Actions';
import { OPTIONS } from './browserPhone';
import Eavesdropper from './Eavesdropper';
import Widget from './Widget';

const LABELS = {
    iphone: 'iPhone',
    android: 'Android',
    granted: 'Yes',
    missing: 'No',
    denied: 'No',
    undetermined: 'Not asked yet',
};

function Select({ label, options, value, onChange }) {
    return (
        <label>
            {label}
            <select value={value} onChange={event => onChange(event.target.value)}>
                {options.map(option => (
                    <option key={option} value={option}>
                        {LABELS[option] ?? NETWORKS[option].label}
                    </option>
                ))}
            </select>
        </label>
    );
}

function PrivateDns({ phone }) {
    const host = phone.resolverInUse()?.serverName;
    return (
        <form key={host} action={form => phone.setPrivateDns(form.get('host').trim().toLowerCase() || null)}>
            <label>
                Private DNS
                <input name="host" defaultValue={host ?? ''} placeholder="Automatic" />
            </label>
            <button>Set</button>
        </form>
    );
}

function withQuery(name, value) {
    const query = new URLSearchParams(location.search);
    query.set(name, value);
    return `?${query}`;
}

/** Plays the user in system Settings, and the world around the phone. */
export default function Panel({ phone }) {
    const [open, setOpen] = useState(false);
    const [, redraw] = useReducer(count => count + 1, 0);
    useEffect(() => phone.onChange(redraw), [phone]);
    const { kind, memory } = phone;

    return (
        <aside className={open ? 'panel open' : 'panel'} aria-label="Simulator">
            <button className="fold" aria-label="Simulator" aria-expanded={open} onClick={() => setOpen(!open)} />
            <div className="controls">
                <section>
                    <h1>Sotto preview</h1>
                    <p>
                        This is the real app on a simulated phone and network. Nothing leaves this page, and your DNS is not
                        changed.
                    </p>
                    <Select
                        label="Phone"
                        options={OPTIONS.phone}
                        value={kind}
                        onChange={next => location.assign(withQuery('phone', next))}
                    />
                    <Select label="Network" options={OPTIONS.network} value={memory.network} onChange={phone.setNetwork} />
                </section>
                <section>
                    <h2>System Settings</h2>
                    <Select
                        label={kind === 'iphone' ? 'Sotto selected' : 'Granted over adb'}
                        options={OPTIONS.permission}
                        value={memory.permission}
                        onChange={phone.setPermission}
                    />
                    <Select
                        label="Location allowed"
                        options={OPTIONS.location}
                        value={memory.location}
                        onChange={phone.setLocation}
                    />
                    {kind === 'android' && <PrivateDns phone={phone} />}
                </section>
                <Eavesdropper phone={phone} />
                <Actions phone={phone} />
                <Widget snapshot={phone.widget()} />
                <footer>
                    <a href={withQuery('device', 'b')} target="_blank" rel="noreferrer">
                        Open a second phone
                    </a>
                    <button onClick={phone.erase}>Erase this phone</button>
                </footer>
            </div>
        </aside>
    );
}
