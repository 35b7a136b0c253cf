import { StyleSheet, View } from 'react-native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pointer from 'lucide-react-native/icons/pointer';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import { useSelector } from 'react-redux';

import Card from '~/components/Card';
import CopyBox from '~/components/CopyBox';
import Row from '~/components/Row';
import Section from '~/components/Section';
import Steps from '~/components/Steps';
import { space } from '~/global/theme';
import { selectApplication, selectCapabilities, selectSettings } from '~/store/selectors';

import { actionsFor, EXAMPLE } from './automationActions';
import QuickControls from './QuickControls';
import ReceiverSection from './ReceiverSection';

const CONTROLS = [
    { icon: ToggleRight, title: 'Quick Settings', subtitle: 'Edit the tiles, and add Sotto’s.' },
    { icon: LayoutGrid, title: 'Medium widget', subtitle: 'Its button turns protection on or off, and resumes a pause.' },
    { icon: Pointer, title: 'Sotto’s icon', subtitle: 'Touch and hold it for shortcuts.' },
];

const EXTRAS =
    'Each needs the extra “token”. To hear back, add “reply_to” with your app’s package name: it then gets app.sotto.action.RESULT, with the extras “ok” and “message”.';

const stepsFor = (action, packageName, token) => [
    { text: 'In Tasker, add a Time profile for 8 pm, and give its task the action Send Intent.' },
    { text: 'Set Action to:', copy: { label: 'action', text: action.broadcast } },
    { text: 'Name the resolver in the first Extra:', copy: { label: 'name extra', text: `name:${EXAMPLE.resolver}` } },
    token
        ? { text: 'Put your token in the second Extra:', copy: { label: 'token extra', text: `token:${token}` } }
        : { text: 'Put your token in the second Extra.', note: 'Turn on “Allow automation apps” to get one.' },
    { text: 'Set Target to Broadcast Receiver, and Package to:', copy: { label: 'package', text: packageName } },
];

export default function BroadcastHelp() {
    const { id } = useSelector(selectApplication);
    const actions = actionsFor(useSelector(selectCapabilities));
    const { automationToken } = useSelector(selectSettings);

    return (
        <>
            <QuickControls controls={CONTROLS} />
            <ReceiverSection />
            <Section title={EXAMPLE.title}>
                <Steps steps={stepsFor(actions[0], id, automationToken)} />
            </Section>
            <Section title="Actions" note={EXTRAS}>
                <Card>
                    {actions.map(({ title, effect, broadcast }) => (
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
