import Select from './Select';

const PERMISSION = Object.entries({ granted: 'Yes', missing: 'No' });
const PROMPTED = Object.entries({ granted: 'Yes', denied: 'No', undetermined: 'Not asked yet' });
const LOCATION = {
    iphone: PROMPTED,
    android: [['granted', 'All the time'], ['foreground', 'While in use'], ...PROMPTED.slice(1)],
};
const YES_OR_NO = [
    [true, 'Yes'],
    [false, 'No'],
];
const SHIZUKU = Object.entries({
    not_installed: 'Not installed',
    not_running: 'Not running',
    grants: 'Running',
    refuses: 'Running, and refuses',
    fails: 'Running, and fails',
});

function PrivateDns({ phone }) {
    const { mode, specifier } = phone.device.setting;
    const host = mode === 'hostname' ? specifier : '';

    return (
        <>
            <div className="buttons">
                <span>Private DNS</span>
                <button aria-pressed={mode === 'opportunistic'} onClick={() => phone.setPrivateDns(null)}>
                    Automatic
                </button>
                <button aria-pressed={mode === 'off'} onClick={() => phone.setPrivateDns('off')}>
                    Off
                </button>
            </div>
            <form key={host} className="buttons" action={form => phone.setPrivateDns(form.get('host').trim() || null)}>
                <input
                    name="host"
                    aria-label="Private DNS"
                    defaultValue={host}
                    placeholder="Or a hostname"
                    pattern=" *([A-Za-z\d\-]{1,63}\.)*[A-Za-z\d\-]{1,63} *"
                    title="Android takes a hostname only, such as dns.google."
                />
                <button>Set</button>
            </form>
        </>
    );
}

export default function SystemSettings({ phone }) {
    const { kind, memory } = phone;

    return (
        <section aria-label="System Settings">
            <h2>System Settings</h2>
            <Select
                label={kind === 'iphone' ? 'Sotto selected' : 'Granted over adb'}
                options={PERMISSION}
                value={memory.permission}
                onChange={phone.setPermission}
            />
            <Select label="Location allowed" options={LOCATION[kind]} value={memory.location} onChange={phone.setLocation} />
            {kind === 'android' && <PrivateDns phone={phone} />}
        </section>
    );
}

const MORE_SETTINGS = [
    { name: 'notifications', label: 'May notify', options: PROMPTED, kinds: ['iphone', 'android'] },
    { name: 'localNetwork', label: 'Local Network', options: YES_OR_NO, kinds: ['iphone'] },
    { name: 'batteryExempt', label: 'Battery exemption', options: YES_OR_NO, kinds: ['android'] },
    { name: 'shizuku', label: 'Shizuku', options: SHIZUKU, kinds: ['android'] },
];

export function MoreSettings({ phone }) {
    return (
        <details>
            <summary>More settings</summary>
            <section>
                {MORE_SETTINGS.filter(({ kinds }) => kinds.includes(phone.kind)).map(({ name, label, options }) => (
                    <Select
                        key={name}
                        label={label}
                        options={options}
                        value={phone.memory[name]}
                        onChange={value => phone.changeInSettings({ [name]: value })}
                    />
                ))}
            </section>
        </details>
    );
}
