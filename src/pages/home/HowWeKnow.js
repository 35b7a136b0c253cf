import { Text } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Button from '~/components/Button';
import Card from '~/components/Card';
import Dock from '~/components/Dock';
import OutcomeRow from '~/components/OutcomeRow';
import Screen from '~/components/Screen';
import { describeFacts } from '~/dns/status/facts';
import { type } from '~/global/theme';
import ExceptionsInUse from '~/pages/rules/ExceptionsInUse';
import { reconcile } from '~/store/actions/protection';
import { selectActiveEndpoint, selectActiveResolver, selectCheck } from '~/store/selectors';

import StatusLine from './StatusLine';

export default function HowWeKnow() {
    const dispatch = useDispatch();
    const check = useSelector(selectCheck);
    const resolver = useSelector(selectActiveResolver);
    const endpoint = useSelector(selectActiveEndpoint);
    const checking = check.state === 'checking';
    const footer = (
        <Dock>
            <Button loading={checking} onPress={() => dispatch(reconcile())}>
                Check again
            </Button>
        </Dock>
    );

    return (
        <Screen footer={footer}>
            <StatusLine omitRemedy="checkAgain" />
            <Text style={type.note}>
                A resolver can be up while the phone ignores it. So Sotto checks four things before it says “Connected”.
            </Text>
            <Card>
                {describeFacts(check, { resolver, endpoint }).map(({ label, outcome, detail }) => (
                    <OutcomeRow key={label} title={label} outcome={checking ? 'pending' : outcome} detail={detail} />
                ))}
            </Card>
            <ExceptionsInUse />
            <Text style={type.note}>
                Encrypted DNS hides the names you look up. The network still sees the addresses you connect to, and often the
                site’s name as a connection starts. The resolver sees your lookups.
            </Text>
        </Screen>
    );
}
