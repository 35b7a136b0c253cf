import { StyleSheet, View } from 'react-native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useDispatch, useSelector } from 'react-redux';

import Card from '~/components/Card';
import CopyBox from '~/components/CopyBox';
import Section from '~/components/Section';
import SwitchRow from '~/components/SwitchRow';
import { space } from '~/global/theme';
import { toastDone, toastFailure } from '~/global/toast';
import { issueAutomationToken, revokeAutomationToken } from '~/store/actions/settings';
import { selectSettings } from '~/store/selectors';

import ConfirmRow from './ConfirmRow';

/** The switch of Android's automation receiver, and the token that it demands. */
export default function ReceiverSection() {
    const dispatch = useDispatch();
    const { automationToken } = useSelector(selectSettings);
    const change = allowed => dispatch(allowed ? issueAutomationToken() : revokeAutomationToken()).catch(toastFailure);

    async function regenerate() {
        await dispatch(issueAutomationToken());
        toastDone('Token regenerated');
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
        </Section>
    );
}

const styles = StyleSheet.create({
    token: { padding: space.lg },
});
