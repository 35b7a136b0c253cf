import StatusIcon from './StatusIcon';

/** As in ProtectionControl.swift. A control has no timeline on which a check could expire, so it shows none. */
function describeControl(snapshot) {
    const shown = snapshot.afterExpiry ?? snapshot;
    return { place: 'Control Center', shown, lines: ['Sotto', shown.headline] };
}

/** As in TileText.kt. */
function describeTile(shown) {
    const { tone, switchOn, headline, resolverName, checkedAt, footnote } = shown;
    let lines = [headline, 'Sotto'];
    if (checkedAt === null && footnote) lines = [headline, footnote];
    if (tone === 'good') lines = ['Sotto', resolverName];
    if (tone === 'neutral' && !switchOn) lines = ['Sotto', headline];
    return { place: 'Quick Settings', shown, lines };
}

export default function Toggle({ kind, snapshot, onToggle }) {
    const { place, shown, lines } = kind === 'iphone' ? describeControl(snapshot) : describeTile(snapshot);

    return (
        <section aria-label={place} className="beside">
            <h2>{place}</h2>
            <button className={`toggle ${kind}`} aria-pressed={shown.switchOn} onClick={onToggle}>
                <StatusIcon kind={kind} snapshot={shown} size={22} />
                <strong>{lines[0]}</strong>
                <span>{lines[1]}</span>
            </button>
        </section>
    );
}
