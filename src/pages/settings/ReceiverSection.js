import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useDispatch, useSelector } from 'react-redux';

import Card from '~/components/Card';
import ConfirmDialog from '~/components/ConfirmDialog';
import CopyBox from '~/components/CopyBox';
import Section from '~/components/Section';
import SwitchRow from '~/components/SwitchRow';
import { space } from '~/global/theme';
import { toastDone, toastFailure } from '~/global/toast';
import { issueAutomationToken, revokeAutomationToken } from '~/store/actions/settings';
import { selectSettings } from '~/store/selectors';

import ConfirmRow from './ConfirmRow';

const NEW_TOKEN = 'New token made. Give it to your automations.';

/** The switch of Android's automation receiver, and the token that it demands. */
export default function ReceiverSection() {
    const dispatch = useDispatch();
    const { automationToken } = useSelector(selectSettings);
    const [asking, setAsking] = useState(false);

    function change(allowed) {
        if (allowed) dispatch(issueAutomationToken()).then(() => toastDone(NEW_TOKEN), toastFailure);
        else setAsking(true);
    }

    function revoke() {
        setAsking(false);
        dispatch(revokeAutomationToken()).catch(toastFailure);
    }

    async function regenerate() {
        await dispatch(issueAutomationToken());
        toastDone(NEW_TOKEN);
    }

    return (
        <Section title="Other apps" note={automationToken && 'Any app that has the token can turn protection off.'}>
            <Card>
                <SwitchRow
                    title="Allow automation apps"
                    subtitle="Tasker and the like, if they send your secret token"
                    value={automationToken !== null}
                    onChange={change}
                />
                {automationToken && (
                    <View style={styles.token}>
                        <CopyBox label="token" text={automationToken} />
                    </View>
                )}
                {automationToken && (
                    <ConfirmRow
                        icon={RefreshCw}
                        title="Regenerate token"
                        question={{
                            title: 'Regenerate the token?',
                            message: 'Your automations stop working until you give them the new one.',
                            confirmLabel: 'Regenerate',
                        }}
                        onConfirm={regenerate}
                    />
                )}
            </Card>
            <ConfirmDialog
                visible={asking}
                title="Stop allowing automation apps?"
                message="The token is erased. If you allow them again the token changes, and your automations will need the new one."
                confirmLabel="Stop allowing"
                onConfirm={revoke}
                onCancel={() => setAsking(false)}
            />
        </Section>
    );
}

const styles = StyleSheet.create({
    token: { padding: space.lg },
});
