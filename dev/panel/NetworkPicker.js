import { NETWORKS, traitsOf } from '../../test/standIns/internet';
import Select from './Select';

const NAMED = Object.entries(NETWORKS).map(([name, { label }]) => [name, label]);

export default function NetworkPicker({ phone }) {
    const { network } = phone.memory;
    const options = typeof network === 'string' ? NAMED : [...NAMED, [network, network.label ?? 'Custom']];

    return (
        <>
            <Select label="Network" options={options} value={network} onChange={phone.setNetwork} />
            {traitsOf(network).portal && (
                <div className="buttons">
                    <span />
                    <button onClick={phone.signInAtPortal}>Sign in at the portal</button>
                </div>
            )}
        </>
    );
}
