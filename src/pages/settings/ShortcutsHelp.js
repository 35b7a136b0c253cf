import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Mic from 'lucide-react-native/icons/mic';
import Smartphone from 'lucide-react-native/icons/smartphone';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import { useSelector } from 'react-redux';

import Card from '~/components/Card';
import Row from '~/components/Row';
import Section from '~/components/Section';
import Steps from '~/components/Steps';
import { selectCapabilities } from '~/store/selectors';

import { actionsFor, EXAMPLE } from './automationActions';
import QuickControls from './QuickControls';

const CONTROLS = [
    {
        icon: Mic,
        title: 'Siri',
        subtitle: 'Say “Turn on Sotto”, “Pause Sotto” or “Is Sotto on”. There is nothing to set up.',
    },
    {
        icon: Smartphone,
        title: 'Action button',
        subtitle: 'Sotto is listed already in Settings › Action Button › Shortcut.',
    },
    { icon: ToggleRight, title: 'Control Center', subtitle: 'On iOS 18 or later, add Sotto’s toggle, “Protection”.' },
    {
        icon: LayoutGrid,
        title: 'Medium widget',
        subtitle: 'On iOS 17.2 or later, its button turns protection on or off, and resumes a pause.',
    },
];

const IOS_ACTIONS = [
    { title: 'Switch protection on or off', effect: 'Acts like a tap on the switch, which suits the Action button.' },
    { title: 'Unlock and turn protection off', effect: 'Asks you to unlock the phone first. Siri uses this one.' },
];

const WHILE_LOCKED = 'Both pauses and the last two need an unlocked phone. The others also work while it is locked.';

const STEPS = [
    { text: 'In Shortcuts, open Automation and add a new one.' },
    {
        text: 'Choose Time of Day, set 8 pm, and pick Run Immediately.',
        note: 'To switch by network, choose Wi-Fi instead.',
    },
    { text: `Add Sotto’s “Set resolver”, and enter ${EXAMPLE.resolver}.` },
    { text: 'Add a second automation that sets your usual resolver in the morning.' },
];

export default function ShortcutsHelp() {
    const actions = [...actionsFor(useSelector(selectCapabilities)), ...IOS_ACTIONS];
    return (
        <>
            <QuickControls controls={CONTROLS} />
            <Section title="Actions in the Shortcuts app" note={WHILE_LOCKED}>
                <Card>
                    {actions.map(({ title, effect }) => (
                        <Row key={title} title={title} subtitle={effect} />
                    ))}
                </Card>
            </Section>
            <Section title={EXAMPLE.title}>
                <Steps steps={STEPS} />
            </Section>
        </>
    );
}
