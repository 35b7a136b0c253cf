import { tones } from '~/global/theme';

import StatusIcon from './StatusIcon';

const LABELS = { small: 'Small widget', lock: 'Lock-screen widget', medium: 'Medium widget' };

/** What each widget has under its headline, as in targets/widget/StatusView.swift and the Android module's Widgets.kt. */
const LINES = {
    iphone: {
        small: ['resolver', 'footnote'],
        lock: ['resolver', 'footnote'],
        medium: ['summary', 'resolver', 'networkLabel', 'footnote'],
    },
    android: { small: ['resolver', 'footnote'], medium: ['resolver', 'footnote'] },
};

export default function Widgets({ kind, snapshot, onOpen, onToggle }) {
    const texts = { ...snapshot, resolver: snapshot.resolverInUse ?? snapshot.resolverName };

    return (
        <section aria-label="Widgets">
            <h2>Widgets</h2>
            <div className={`widgets ${kind}`} style={{ '--ink': tones[snapshot.tone].ink }}>
                {Object.entries(LINES[kind]).map(([size, lines]) => (
                    <div key={size} role="group" aria-label={LABELS[size]} className={`widget ${size}`}>
                        <button className="face" onClick={onOpen}>
                            <StatusIcon kind={kind} snapshot={snapshot} size={size === 'lock' ? 16 : 26} />
                            <strong>{snapshot.headline}</strong>
                            {lines
                                .filter(line => texts[line])
                                .map(line => (
                                    <span key={line} className={line}>
                                        {texts[line]}
                                    </span>
                                ))}
                        </button>
                        {size === 'medium' && snapshot.buttonLabel && (
                            <button className={snapshot.switchOn ? 'pill' : 'pill turns-on'} onClick={onToggle}>
                                {snapshot.buttonLabel}
                            </button>
                        )}
                    </div>
                ))}
                {kind === 'android' && <p>Android puts these same widgets on the lock screen.</p>}
            </div>
        </section>
    );
}
