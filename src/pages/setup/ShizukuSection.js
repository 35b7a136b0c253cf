import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import Button from '~/components/Button';
import Card from '~/components/Card';
import Row from '~/components/Row';
import Section from '~/components/Section';
import { space } from '~/global/theme';
import { toastFailure } from '~/global/toast';
import { openSettings, readPermissions } from '~/store/actions/permissions';
import { grantWithShizuku, openShizukuDownload } from '~/store/actions/setup';

/** By the state of Shizuku on the phone. */
const STAGES = {
    not_installed: {
        title: 'Step 1 of 3: install Shizuku',
        text: 'It is a free app from another maker, which can give this permission on Android 11 or later. Come back here once you have it.',
        label: 'Get Shizuku',
        action: openShizukuDownload,
    },
    not_running: {
        title: 'Step 2 of 3: start Shizuku',
        text: 'It is not running yet. Join a Wi-Fi, follow its steps for wireless debugging, and come back here.',
        label: 'Open Shizuku',
        action: () => openSettings('shizuku'),
    },
    running: {
        title: 'Step 3 of 3: allow Sotto',
        text: 'Shizuku is running, and will ask whether Sotto may use it. Sotto needs it this once, so you can uninstall Shizuku afterwards.',
        label: 'Allow with Shizuku',
        action: grantWithShizuku,
    },
};

/** By what asking Shizuku led to. */
const ERRORS = {
    refused: {
        title: 'Shizuku did not allow Sotto',
        message:
            'Try again, and choose to allow it. If Shizuku does not ask, open it and switch Sotto on in its list of apps.',
    },
    failed: {
        title: 'Shizuku could not give the permission',
        message: 'See “If Android refuses” below, then try again. If that does not help, use a computer.',
    },
    not_running: { title: 'Shizuku did not answer', message: 'Open it, start it again, and come back here.' },
};

/** The next step towards the grant through Shizuku, or why the last one did not work. */
export default function ShizukuSection() {
    const dispatch = useDispatch();
    const stage = useSelector(state => STAGES[state.permissions.shizuku]);
    const [busy, setBusy] = useState(false);
    const [outcome, setOutcome] = useState(null);

    // Shizuku connects to an app a moment after it starts, which can be after the reading made at launch.
    useEffect(() => void dispatch(readPermissions()), [dispatch]);

    if (outcome && stage !== STAGES.running) setOutcome(null);
    if (!stage) return null;

    async function act() {
        setBusy(true);
        setOutcome(await dispatch(stage.action()).catch(toastFailure));
        setBusy(false);
    }

    return (
        <Section title="Without a computer">
            {ERRORS[outcome] ? (
                <Banner
                    {...ERRORS[outcome]}
                    actions={[
                        { label: 'Try again', loading: busy, onPress: act },
                        { label: 'Open Shizuku', onPress: () => dispatch(openSettings('shizuku')).catch(toastFailure) },
                    ]}
                />
            ) : (
                <Card>
                    <Row title={stage.title} subtitle={stage.text}>
                        <View style={styles.action}>
                            <Button loading={busy} onPress={act}>
                                {stage.label}
                            </Button>
                        </View>
                    </Row>
                </Card>
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    action: { marginTop: space.md, marginBottom: space.xs },
});
