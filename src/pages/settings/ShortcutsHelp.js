import { Text } from 'react-native';

import Card from '~/components/Card';
import Row from '~/components/Row';
import Section from '~/components/Section';
import Steps from '~/components/Steps';
import { type } from '~/global/theme';

import { ACTIONS, EXAMPLE } from './automationActions';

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
    return (
        <>
            <Text style={type.body}>Sotto adds four actions to the Shortcuts app. They work while Sotto is closed.</Text>
            <Section title="Actions">
                <Card>
                    {ACTIONS.map(({ title, effect }) => (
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
