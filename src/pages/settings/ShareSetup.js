import { Text } from 'react-native';
import Copy from 'lucide-react-native/icons/copy';
import Server from 'lucide-react-native/icons/server';
import Share from 'lucide-react-native/icons/share';
import Split from 'lucide-react-native/icons/split';
import Wifi from 'lucide-react-native/icons/wifi';
import { useDispatch, useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import Card from '~/components/Card';
import Dock, { DockButtons } from '~/components/Dock';
import Row from '~/components/Row';
import Screen from '~/components/Screen';
import Section from '~/components/Section';
import { copyText } from '~/global/clipboard';
import { type } from '~/global/theme';
import { toastFailure } from '~/global/toast';
import { selectSetupText, shareSetup } from '~/store/actions/sharing';
import { selectCapabilities, selectCustomResolvers, selectSettings } from '~/store/selectors';

import { describeExceptions, describeRules, listNames } from './wording';

export default function ShareSetup() {
    const dispatch = useDispatch();
    const resolvers = useSelector(selectCustomResolvers);
    const settings = useSelector(selectSettings);
    const { takesExceptions } = useSelector(selectCapabilities);
    const text = useSelector(selectSetupText);

    return (
        <>
            <Screen>
                <Text style={type.body}>
                    Send your set-up as a message, then paste it under Import set-up on an iPhone or an Android.
                </Text>
                <Banner
                    title="It can hold account ids"
                    message="Whoever has the message can read your resolvers’ addresses and Wi-Fi names, and can use your filters. Send it only to someone you trust."
                />
                <Section title="What is shared" note="History, the selected resolver and other settings stay on this phone.">
                    <Card>
                        <Row icon={Server} title="Custom resolvers" subtitle={listNames(resolvers) ?? 'None'} />
                        <Row icon={Wifi} title="Rules" subtitle={describeRules(settings)} />
                        {takesExceptions && <Row icon={Split} title="Exceptions" subtitle={describeExceptions(settings)} />}
                    </Card>
                </Section>
            </Screen>
            <Dock>
                <DockButtons
                    buttons={[
                        { label: 'Copy', icon: Copy, onPress: () => copyText(text) },
                        { label: 'Share', icon: Share, onPress: () => dispatch(shareSetup()).catch(toastFailure) },
                    ]}
                />
            </Dock>
        </>
    );
}
