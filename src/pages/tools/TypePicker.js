import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';

import Choices from '~/components/Choices';
import Field from '~/components/Field';
import IconButton from '~/components/IconButton';
import { colors, radius, space } from '~/global/theme';

import PickerDialog from './PickerDialog';

const DESCRIPTIONS = {
    A: 'IPv4 addresses',
    AAAA: 'IPv6 addresses',
    MX: 'Mail servers',
    TXT: 'Text, such as SPF and DMARC',
    CNAME: 'An alias',
    NS: 'Name servers',
    SOA: 'The zone’s serial and timers',
    SRV: 'A service’s hosts and ports',
    CAA: 'Who may issue certificates',
    PTR: 'Names for an address',
    HTTPS: 'How to connect to a site',
    DS: 'DNSSEC’s link from the parent zone',
    DNSKEY: 'DNSSEC keys',
    TLSA: 'Pinned certificates (DANE)',
    SSHFP: 'SSH key fingerprints',
    NAPTR: 'Rewrite rules, as for SIP',
};
const OTHER = 'other';
const OPTIONS = [
    ...Object.entries(DESCRIPTIONS).map(([id, subtitle]) => ({ id, title: id, subtitle })),
    { id: OTHER, title: 'Another type', subtitle: 'By its name or number' },
];

/** Picks a record type: a common one with a tap, another from a list, and any at all by typing it. */
export default function TypePicker({ value, error, onChange, onSubmit }) {
    const [listing, setListing] = useState(false);
    const [typing, setTyping] = useState(!Object.hasOwn(DESCRIPTIONS, value));
    const third = ['A', 'AAAA'].includes(value) ? 'MX' : value;

    function pick(id) {
        setTyping(id === OTHER);
        onChange(id === OTHER ? '' : id);
    }

    return (
        <View style={styles.row}>
            <View style={styles.fill}>
                {typing ? (
                    <Field
                        label="Record type"
                        placeholder="URI or 256"
                        error={error}
                        value={value}
                        autoFocus={value === ''}
                        autoCapitalize="characters"
                        returnKeyType="go"
                        onChangeText={onChange}
                        onSubmitEditing={onSubmit}
                    />
                ) : (
                    <Choices
                        label="Record type"
                        options={['A', 'AAAA', third].map(type => ({ value: type, label: type }))}
                        value={value}
                        onChange={onChange}
                    />
                )}
            </View>
            <View style={[styles.more, typing && styles.besideField]}>
                <IconButton icon={Ellipsis} label="More record types" onPress={() => setListing(true)} />
            </View>
            {listing && (
                <PickerDialog
                    title="Record type"
                    options={OPTIONS}
                    value={typing ? OTHER : value}
                    onPick={pick}
                    onClose={() => setListing(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
    fill: { flex: 1 },
    more: { borderRadius: radius.field, backgroundColor: colors.surface },
    besideField: { marginTop: space.md },
});
