import SettingsPicture from './SettingsPicture';

/**
 * @typedef {object} Guide
 * @property {string} title
 * @property {string} lead
 * @property {Step[]} steps
 *
 * @typedef {object} Step
 * @property {string} text
 * @property {string} [note]
 * @property {{ label: string, text: string }} [copy]
 * @property {import('react').ReactElement} [picture]
 */

const VPN_ROW = (
    <SettingsPicture
        page="General"
        above="Language & Region"
        row="VPN & Device Management"
        below="Legal & Regulatory"
        chevrons
    />
);

const PRIVATE_DNS_ROW = <SettingsPicture page="Network & internet" above="VPN" row="Private DNS" />;

const FIND_PRIVATE_DNS = {
    text: 'In Settings, tap Private DNS.',
    picture: PRIVATE_DNS_ROW,
    note: 'On a Samsung it is under Connections › More connection settings.',
};

/** @returns {Guide} */
export const selectInSettings = ({ desired: { wasSelected } }) => ({
    title: wasSelected ? 'Select Sotto again' : 'Select Sotto in Settings',
    lead: wasSelected
        ? 'DNS was changed in Settings, so this phone uses another DNS setting. Only you can change it back.'
        : 'iOS lets only you choose its DNS. Do it once, and from then on the switch is one tap.',
    steps: [
        { text: 'Open Settings, go back to its first page, and tap General.' },
        { text: 'Scroll down to the row that starts with “VPN”. Tap it, then DNS.', picture: VPN_ROW },
        { text: 'Choose Sotto, and come back here.', note: 'It is listed beside VPNs, but it is not one.' },
    ],
});

/** @returns {Guide} */
export function turnOnByHand({ cause }, name, hostname) {
    const wasChanged = cause === 'changed_outside';
    return {
        title: wasChanged ? `Switch back to ${name}` : `Switch to ${name}`,
        lead: wasChanged
            ? 'Private DNS was changed in Settings. To go back, paste this name there again.'
            : 'Paste one name into Android’s Settings. Sotto checks the result when you return.',
        steps: [
            { text: 'Copy the resolver’s hostname.', copy: { label: 'hostname', text: hostname } },
            FIND_PRIVATE_DNS,
            { text: 'Choose “Private DNS provider hostname”, paste, save, and come back here.' },
        ],
    };
}

/** @returns {Guide} */
export const turnOffByHand = name => ({
    title: 'Set Private DNS to Automatic',
    lead: `Until you do, this phone goes on using ${name}. Sotto checks the result when you return.`,
    steps: [FIND_PRIVATE_DNS, { text: 'Choose “Automatic”, save, and come back here.' }],
});

/** @returns {Step[]} */
export const adbSteps = applicationId => [
    {
        text: 'Turn on USB debugging in Developer options.',
        note: 'To reveal those, tap Build number seven times in Settings › About phone.',
    },
    {
        text: 'Connect a computer that has adb, and run:',
        copy: { label: 'command', text: `adb shell pm grant ${applicationId} android.permission.WRITE_SECURE_SETTINGS` },
        note: 'You can turn USB debugging off afterwards.',
    },
];

/** What each maker wants before Android lets either Shizuku or adb give a permission. */
export const MAKER_SWITCHES = [
    { title: 'Xiaomi, Redmi, POCO', subtitle: 'Turn on “USB debugging (Security settings)”, and restart.' },
    {
        title: 'Oppo, OnePlus, Realme',
        subtitle: 'Turn on “Disable permission monitoring” or “Disable system optimization”.',
    },
    { title: 'Meizu', subtitle: 'Turn off “Flyme payment protection”.' },
];
