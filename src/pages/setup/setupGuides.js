export const selectInSettings = {
    title: 'Select Sotto in Settings',
    lead: 'iOS lets only you choose its DNS configuration. Do it once, and from then on the switch is one tap.',
    steps: [
        { text: 'Open Settings, go back to its first page, and tap General.' },
        { text: 'Tap the row that starts with “VPN”, then DNS.' },
        { text: 'Choose Sotto, and come back here.', note: 'It is listed beside VPNs, but it is not one.' },
    ],
};

const findPrivateDns = {
    text: 'Open Settings, and tap Private DNS.',
    note: 'It is under Network & internet. On a Samsung: Connections › More connection settings.',
};

export const turnOnByHand = (name, hostname) => ({
    title: `Switch to ${name}`,
    lead: 'Paste one name into Android’s Settings. Sotto checks the result when you return.',
    steps: [
        { text: 'Copy the resolver’s hostname.', copy: { label: 'hostname', text: hostname } },
        findPrivateDns,
        { text: 'Choose “Private DNS provider hostname”, paste, save, and come back here.' },
    ],
});

export const turnOffByHand = {
    title: 'Turn Private DNS off',
    lead: 'Until you do, this phone goes on using the resolver. Sotto checks the result when you return.',
    steps: [findPrivateDns, { text: 'Choose “Automatic”, save, and come back here.' }],
};

export const grantOverAdb = applicationId => ({
    title: 'Allow one-tap switching',
    lead: 'Android gives this permission only from a computer. With it, the switch, the Quick Settings tile, rules and actions all work.',
    steps: [
        {
            text: 'Turn on USB debugging in Developer options.',
            note: 'To reveal those, tap Build number seven times in Settings › About phone.',
        },
        {
            text: 'Some makers need one more switch there.',
            note: [
                'Xiaomi, Redmi, POCO: turn on “USB debugging (Security settings)” and restart.',
                'Oppo, OnePlus, Realme: turn on “Disable permission monitoring” or “Disable system optimization”.',
                'Meizu: turn off “Flyme payment protection”.',
            ].join('\n'),
        },
        {
            text: 'Connect a computer that has adb, and run:',
            copy: { label: 'command', text: `adb shell pm grant ${applicationId} android.permission.WRITE_SECURE_SETTINGS` },
            note: 'You can turn USB debugging off afterwards. The permission lasts until you uninstall Sotto.',
        },
    ],
});
