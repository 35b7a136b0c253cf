import { StyleSheet, Text, View } from 'react-native';
import { useSelector } from 'react-redux';

import Card from '~/components/Card';
import CopyBox from '~/components/CopyBox';
import Row from '~/components/Row';
import Section from '~/components/Section';
import Steps from '~/components/Steps';
import { space, type } from '~/global/theme';
import { selectApplication, selectSettings } from '~/store/selectors';

import { ACTIONS, EXAMPLE } from './automationActions';
import ReceiverSection from './ReceiverSection';

const EXTRAS =
    'Each needs the extra “token”. To hear back, add “reply_to” with your app’s package name: it then gets app.sotto.action.RESULT, with the extras “ok” and “message”.';

const stepsFor = (packageName, token) => [
    { text: 'In Tasker, add a Time profile for 8 pm, and give its task the action Send Intent.' },
    { text: 'Set Action to:', copy: { label: 'action', text: ACTIONS[0].broadcast } },
    { text: 'Name the resolver in the first Extra:', copy: { label: 'name extra', text: `name:${EXAMPLE.resolver}` } },
    token
        ? { text: 'Put your token in the second Extra:', copy: { label: 'token extra', text: `token:${token}` } }
        : { text: 'Put your token in the second Extra.', note: 'Turn on “Allow automation apps” to get one.' },
    { text: 'Set Target to Broadcast Receiver, and Package to:', copy: { label: 'package', text: packageName } },
];

export default function BroadcastHelp() {
    const { id } = useSelector(selectApplication);
    const { automationToken } = useSelector(selectSettings);

    return (
        <>
            <Text style={type.body}>
                Touch and hold Sotto’s icon for shortcuts, or add its tile to Quick Settings. For other triggers, let an
                automation app send Sotto a broadcast.
            </Text>
            <ReceiverSection />
            <Section title={EXAMPLE.title}>
                <Steps steps={stepsFor(id, automationToken)} />
            </Section>
            <Section title="Actions" note={EXTRAS}>
                <Card>
                    {ACTIONS.map(({ title, effect, broadcast }) => (
                        <Row key={title} title={title} subtitle={effect}>
                            <View style={styles.broadcast}>
                                <CopyBox label={`the action for ${title}`} text={broadcast} />
                            </View>
                        </Row>
                    ))}
                </Card>
            </Section>
        </>
    );
}

const styles = StyleSheet.create({
    broadcast: { marginTop: space.sm },
});
