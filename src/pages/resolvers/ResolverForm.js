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
import { blankDraft, draftOf, protocolOf, readEndpoint, readResolver } from '~/dns/input/resolverDraft';
import { unsupportedReason } from '~/dns/resolver';
import { saveResolver } from '~/store/actions/resolvers';
import { selectOs, selectResolvers, selectSettings } from '~/store/selectors';

import { FILTERING_OPTIONS, PROTOCOL_OPTIONS } from './options';
import SyncSwitch from './SyncSwitch';
import useEndpointTest from './useEndpointTest';

const ADDRESS_FIELDS = {
    doh: { label: 'DoH URL', placeholder: 'https://dns.example.net/dns-query' },
    dot: { label: 'DoT server name', placeholder: 'dns.example.net' },
};

export default function ResolverForm({ route }) {
    const dispatch = useDispatch();
    const resolvers = useSelector(selectResolvers);
    const { protocols } = useSelector(selectOs);
    const { syncEnabled } = useSelector(selectSettings);
    const [initial] = useState(() => {
        const edited = resolvers.find(({ id }) => id === route.params?.id);
        return edited ? draftOf(edited) : blankDraft({ protocol: protocols[0], synced: syncEnabled });
    });
    const [draft, setDraft] = useState(initial);
    const [errors, setErrors] = useState({});
    const form = useRef(null);
    const parts = useRef({});
    const addressInput = useRef(null);
    const test = useEndpointTest();

    const { endpoint, errors: endpointErrors } = readEndpoint(draft);
    const unsupported = endpoint && unsupportedReason({ ...endpoint, name: 'this resolver' }, protocols);

    const edit = change => setDraft(current => ({ ...current, ...change }));

    function editName(name) {
        edit({ name });
        setErrors({ ...errors, name: undefined });
    }

    function editEndpoint(field, change) {
        edit(change);
        setErrors({ ...errors, [field]: undefined });
        test.clear();
    }

    function showErrors(found) {
        setErrors(found);
        const first = Object.keys(found).find(field => found[field]);
        form.current.pointOut(parts.current[first], found[first]);
    }

    async function save() {
        const { fields, errors: found } = readResolver(draft, resolvers);
        if (found) showErrors(found);
        else await dispatch(saveResolver(fields));
        return !found;
    }

    return (
        <FormScreen
            ref={form}
            changed={!dequal(draft, initial)}
            onSave={save}
            action={{
                children: 'Test',
                loading: test.result?.outcome === 'pending',
                onPress: () => (endpoint ? test.run(endpoint) : showErrors(endpointErrors)),
            }}
            summary={
                test.result && (
                    <Card role="status">
                        <OutcomeRow title="Test" {...test.result} />
                    </Card>
                )
            }
        >
            <View collapsable={false} ref={view => void (parts.current.name = view)}>
                <Field
                    label="Name"
                    value={draft.name}
                    error={errors.name}
                    onChangeText={editName}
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
                    onChange={protocol => editEndpoint('address', { protocol })}
                />
                <View collapsable={false} ref={view => void (parts.current.address = view)}>
                    <Field
                        ref={addressInput}
                        {...ADDRESS_FIELDS[draft.protocol]}
                        hint="Paste it as your provider gives it."
                        value={draft.address}
                        error={errors.address}
                        onChangeText={address =>
                            editEndpoint('address', { address, protocol: protocolOf(address) ?? draft.protocol })
                        }
                        keyboardType="url"
                        returnKeyType="done"
                    />
                </View>
                {unsupported && <Banner title="You can save and test it, but not select it" message={unsupported} />}
            </Section>
            <View collapsable={false} ref={view => void (parts.current.bootstrap = view)}>
                <Field
                    label="Bootstrap IPs (optional)"
                    hint="The resolver’s own IP addresses, not those of another DNS server."
                    value={draft.bootstrap}
                    error={errors.bootstrap}
                    onChangeText={bootstrap => editEndpoint('bootstrap', { bootstrap })}
                    keyboardType="ascii-capable"
                    returnKeyType="done"
                    submitBehavior="blurAndSubmit"
                    multiline
                />
            </View>
            <Section title="Filtering" note="A label for the list. What is blocked is up to the resolver.">
                <Choices
                    label="Filtering"
                    options={FILTERING_OPTIONS}
                    value={draft.filtering}
                    onChange={filtering => edit({ filtering })}
                />
            </Section>
            <SyncSwitch value={draft.synced} onChange={synced => edit({ synced })} />
        </FormScreen>
    );
}
