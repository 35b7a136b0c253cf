import { Text } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Button from '~/components/Button';
import Card from '~/components/Card';
import Row from '~/components/Row';
import Section from '~/components/Section';
import Steps from '~/components/Steps';
import { type } from '~/global/theme';
import { toastFailure } from '~/global/toast';
import { checkGrant } from '~/store/actions/setup';
import { selectApplication, selectOs } from '~/store/selectors';

import { adbSteps, MAKER_SWITCHES } from './guides';
import Intro from './Intro';
import ShizukuSection from './ShizukuSection';

const PURPOSE =
    'The switch, pausing, rules, the tile and actions need one permission, which lasts until you uninstall Sotto.';

/** The two ways to Android's grant. */
export default function GrantSteps() {
    const dispatch = useDispatch();
    const { cause, inUse } = useSelector(selectOs);
    const application = useSelector(selectApplication);

    async function check() {
        if (await dispatch(checkGrant())) return;
        toastFailure({ message: 'Sotto does not have the permission yet. Check what adb printed, and run it again.' });
    }

    return (
        <>
            <Intro
                title="Allow one-tap switching"
                lead={cause === 'on' ? `${PURPOSE} This phone stays on ${inUse.name} with or without it.` : PURPOSE}
            />
            <ShizukuSection />
            <Section title="With a computer">
                <Steps steps={adbSteps(application.id)} />
                <Button kind="tonal" onPress={check}>
                    I have run the command
                </Button>
            </Section>
            <Section title="If Android refuses">
                <Text style={type.note}>Either way, these makers need one more switch in Developer options.</Text>
                <Card>
                    {MAKER_SWITCHES.map(maker => (
                        <Row key={maker.title} {...maker} />
                    ))}
                </Card>
            </Section>
        </>
    );
}
