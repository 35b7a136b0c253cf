import { useRef, useState } from 'react';
import { View } from 'react-native';
import { dequal } from 'dequal';
import { useDispatch, useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import Card from '~/components/Card';
import Choices from '~/components/Choices';
import Field from '~/components/Field';
import FormScreen from '~/components/FormScreen';
import OutcomeRow from '~/components/OutcomeRow';
import Section from '~/components/Section';
import {
    blankDraft,
    draftOf,
    endpointFields,
    hostOverDot,
    readEndpoint,
    readResolver,
    withAddress,
    withProtocol,
} from '~/dns/input/resolverDraft';
import { hostedFilterOf } from '~/dns/providers';
import { addressOf, endpointFor, PROTOCOL_NAMES, unsupportedReason } from '~/dns/resolver';
import { saveResolver } from '~/store/actions/resolvers';
import { selectCapabilities, selectResolvers, selectSettings } from '~/store/selectors';

import AddressHelp from './AddressHelp';
import { filteringOptions, PROTOCOL_OPTIONS } from './options';
import SyncSwitch from './SyncSwitch';
import useEndpointTest from './useEndpointTest';
import useSaveAndUse from './useSaveAndUse';

const ADDRESS_FIELDS = {
    doh: { label: 'DoH URL', placeholder: 'https://dns.example.net/dns-query' },
    dot: { label: 'DoT server name', placeholder: 'dns.example.net' },
};

function addressHint(endpoint, protocols) {
    const hosted = endpoint && hostedFilterOf(addressOf(endpoint));
    if (!hosted?.profileId || unsupportedReason(endpoint, protocols)) return 'Paste any address from your provider.';
    const { protocol } = endpointFor(endpoint, {}, protocols);
    return `This phone will use ${hosted.service.name} over ${PROTOCOL_NAMES[protocol]}.`;
}

export default function ResolverForm({ route }) {
    const dispatch = useDispatch();
    const resolvers = useSelector(selectResolvers);
    const { protocols } = useSelector(selectCapabilities);
    const { syncEnabled } = useSelector(selectSettings);
    const stored = resolvers.find(({ id }) => id === route.params?.id);
    const [initial] = useState(() =>
        stored ? draftOf(stored) : blankDraft({ protocol: protocols[0], synced: syncEnabled }),
    );
    const [draft, setDraft] = useState(initial);
    const [reported, setReported] = useState({});
    const form = useRef(null);
    const fieldViews = useRef({});
    const addressInput = useRef(null);

    const changed = !dequal(draft, initial);
    const deleted = Boolean(initial.id) && !stored;
    const { endpoint, errors: endpointErrors } = readEndpoint(draft);
    const { fields, errors } = readResolver(draft, resolvers, stored && initial);
    const test = useEndpointTest(endpoint);
    const dotEndpoint =
        endpoint?.protocol === 'doh' && unsupportedReason(endpoint, protocols) ? hostOverDot(endpoint) : null;
    const dotTest = useEndpointTest(dotEndpoint);

    const edit = change => setDraft(current => ({ ...current, ...change }));
    const editAddress = address => setDraft(current => withAddress(current, address, resolvers));

    /** An error appears at Save or Test, and stays for as long as it is true. */
    function errorAt(field) {
        const error = errors?.[field] ?? endpointErrors?.[field];
        return error === reported[field] ? error : undefined;
    }

    function report(found) {
        setReported(found);
        const first = Object.keys(found).find(field => found[field]);
        form.current.pointOut(fieldViews.current[first], found[first]);
    }

    function runTest() {
        if (!endpoint) return report(endpointErrors);
        test.run();
        if (dotEndpoint) dotTest.run();
    }

    /** Resolves with the resolver's id, or with null if a field needs correcting. */
    async function store() {
        if (!errors) return dispatch(saveResolver(fields));
        report(errors);
        return null;
    }

    const untouched = Boolean(initial.id) && !changed;
    const saveAndUse = useSaveAndUse({ id: initial.id, endpoint, save: store });

    return (
        <FormScreen
            ref={form}
            values={draft}
            changed={changed}
            onSave={async () => untouched || (await store()) !== null}
            mainSave={saveAndUse}
            action={{ label: 'Test', loading: test.running, onPress: runTest }}
            summary={
                test.result && (
                    <Card role="status">
                        <OutcomeRow title="Test" {...test.result} />
                    </Card>
                )
            }
        >
            {deleted && <Banner title="Deleted on another device" message="If you change or use it, it is added again." />}
            <View collapsable={false} ref={view => void (fieldViews.current.name = view)}>
                <Field
                    label="Name"
                    value={draft.name}
                    error={errorAt('name')}
                    onChangeText={name => edit({ name })}
                    autoCapitalize="sentences"
                    returnKeyType="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => addressInput.current.focus()}
                />
            </View>
            <Section title="Server">
                <Choices
                    label="Protocol"
                    options={PROTOCOL_OPTIONS}
                    value={draft.protocol}
                    onChange={protocol => setDraft(current => withProtocol(current, protocol))}
                />
                <View collapsable={false} ref={view => void (fieldViews.current.address = view)}>
                    <Field
                        ref={addressInput}
                        {...ADDRESS_FIELDS[draft.protocol]}
                        hint={addressHint(endpoint, protocols)}
                        value={draft.address}
                        error={errorAt('address')}
                        onChangeText={editAddress}
                        keyboardType="url"
                        returnKeyType="done"
                    />
                </View>
                <AddressHelp
                    draft={draft}
                    endpoint={endpoint}
                    overDot={dotEndpoint && dotTest}
                    onChangeAddress={editAddress}
                    onUseDot={() => edit(endpointFields(dotEndpoint))}
                />
            </Section>
            <View collapsable={false} ref={view => void (fieldViews.current.bootstrap = view)}>
                <Field
                    label="Bootstrap IPs (optional)"
                    hint="The resolver’s own IP addresses, not those of another DNS server."
                    value={draft.bootstrap}
                    error={errorAt('bootstrap')}
                    onChangeText={bootstrap => edit({ bootstrap })}
                    keyboardType="ascii-capable"
                    returnKeyType="done"
                    submitBehavior="blurAndSubmit"
                    multiline
                    // iOS does not move a field that scrolls by itself clear of the keyboard.
                    scrollEnabled={false}
                />
            </View>
            <Section title="Filtering" note="A label for the list. What is blocked is up to the resolver.">
                <Choices
                    label="Filtering"
                    options={filteringOptions(endpoint)}
                    value={draft.filtering}
                    flexBasis="40%"
                    onChange={filtering => edit({ filtering })}
                />
            </Section>
            <SyncSwitch value={draft.synced} onChange={synced => edit({ synced })} />
        </FormScreen>
    );
}
