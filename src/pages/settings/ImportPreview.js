import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import Badge from '~/components/Badge';
import Banner from '~/components/Banner';
import Card from '~/components/Card';
import Dock, { DockButtons, toDockError } from '~/components/Dock';
import Row from '~/components/Row';
import Screen from '~/components/Screen';
import Section from '~/components/Section';
import SwitchRow from '~/components/SwitchRow';
import { toastDone } from '~/global/toast';
import { importSetup, selectImportPreview } from '~/store/actions/sharing';
import { selectCapabilities, selectSettings } from '~/store/selectors';

import { describeImportedResolver, describeImportedRules } from './wording';

const BADGES = {
    add: <Badge tone="good">New</Badge>,
    change: <Badge tone="warning">Changes</Badge>,
    same: <Badge>Already here</Badge>,
};

/** Shows what a set-up would add or change, and imports it once the user confirms. */
export default function ImportPreview({ setup, onCancel }) {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { resolvers, rules } = useSelector(state => selectImportPreview(state, setup));
    const settings = useSelector(selectSettings);
    const { protocols, syncsLive } = useSelector(selectCapabilities);
    const [withRules, setWithRules] = useState(true);
    const [{ importing, failure }, setProgress] = useState({});

    const ruleRows = describeImportedRules(settings, rules.changes);
    const changesResolvers = resolvers.items.some(({ change }) => change);
    const goesToCloud = settings.syncEnabled && resolvers.items.some(({ outcome }) => outcome === 'add');
    const error = resolvers.error ?? (withRules ? rules.error : undefined);
    const canImport = !error && (changesResolvers || (withRules && ruleRows.length > 0));

    async function confirm() {
        setProgress({ importing: true });
        try {
            await dispatch(importSetup(setup, { withRules }));
        } catch (importError) {
            setProgress({ failure: toDockError(importError) });
            return;
        }
        toastDone('Set-up imported');
        navigation.popTo('Home');
    }

    return (
        <>
            <Screen>
                {!changesResolvers && ruleRows.length === 0 && !importing && (
                    <Banner
                        tone="neutral"
                        title="Nothing to import"
                        message="This phone already has all that it can use of this set-up."
                    />
                )}
                {rules.exceptionsLeftOut && (
                    <Banner
                        title="Exceptions are left out"
                        message="This phone cannot send single domains to the network’s DNS. Trust the Wi-Fi where you need them instead."
                    />
                )}
                {ruleRows.length > 0 && (
                    <Section title="Rules">
                        <Card>
                            <SwitchRow title="Import the rules" value={withRules} onChange={setWithRules} />
                            {withRules &&
                                ruleRows.map(({ title, detail, outcome }) => (
                                    <Row key={title} title={title} badge={BADGES[outcome]} subtitle={detail} />
                                ))}
                        </Card>
                    </Section>
                )}
                {resolvers.items.length > 0 && (
                    <Section
                        title="Resolvers"
                        note={goesToCloud && `Cloud ${syncsLive ? 'sync' : 'backup'} is on, and will include the new ones.`}
                    >
                        <Card>
                            {resolvers.items.map((item, index) => (
                                <Row
                                    key={index}
                                    title={item.resolver.name}
                                    badge={BADGES[item.outcome]}
                                    subtitle={describeImportedResolver(item, protocols)}
                                />
                            ))}
                        </Card>
                    </Section>
                )}
            </Screen>
            <Dock>
                <DockButtons
                    error={error ?? failure}
                    buttons={[
                        { label: 'Cancel', disabled: importing, onPress: onCancel },
                        { label: 'Import', loading: importing, disabled: importing || !canImport, onPress: confirm },
                    ]}
                />
            </Dock>
        </>
    );
}
