import Select from './Select';

const FAULTS = [
    [null, 'None'],
    ['disk-full', 'The disk is full'],
    ['os-refuses', 'The OS refuses'],
];

/** By the sign of the clock's offset. */
const DATES = new Map([
    [0, null],
    [-1, '1970-01-02'],
    [1, '2099-01-02'],
]);
const CLOCKS = [...DATES.values()].map(date => [date, date ? `Set to ${date.slice(0, 4)}` : 'Right']);

const WATCHER = [
    [true, 'May start'],
    [false, 'Is kept from starting'],
];

function faultOf({ diskFull, osRefuses }) {
    if (diskFull) return 'disk-full';
    return osRefuses ? 'os-refuses' : null;
}

export default function Faults({ phone }) {
    const { kind, device, memory } = phone;

    return (
        <details>
            <summary>Things that go wrong</summary>
            <section>
                <Select label="Fault" options={FAULTS} value={faultOf(device)} onChange={phone.setFault} />
                <Select
                    label="Clock"
                    options={CLOCKS}
                    value={DATES.get(Math.sign(memory.clockOffsetMs))}
                    onChange={phone.setClock}
                />
                {kind === 'android' && (
                    <>
                        <Select
                            label="Watcher"
                            options={WATCHER}
                            value={device.watcherAllowed}
                            onChange={allowed => (allowed ? phone.allowWatcher() : phone.stopWatcher(true))}
                        />
                        <div className="buttons">
                            <button disabled={!device.watcherRunning} onClick={() => phone.stopWatcher()}>
                                Stop watcher
                            </button>
                            <button onClick={phone.forceStop}>Force stop</button>
                            <button onClick={phone.reboot}>Reboot</button>
                        </div>
                    </>
                )}
            </section>
        </details>
    );
}
