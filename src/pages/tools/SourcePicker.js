import { useState } from 'react';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useSelector } from 'react-redux';

import Badge from '~/components/Badge';
import Card from '~/components/Card';
import Row from '~/components/Row';
import { colors, size } from '~/global/theme';
import { selectActiveResolver, selectResolvers } from '~/store/selectors';
import { NETWORK, PHONE } from '~/tools/sources';

import PickerDialog from './PickerDialog';

const ENCRYPTED = <Badge tone="good">Encrypted</Badge>;
const UNENCRYPTED = <Badge tone="warning">Unencrypted</Badge>;

const optionsFor = (selected, resolvers) => [
    { id: selected.id, title: selected.name, subtitle: 'The selected resolver' },
    { id: PHONE, title: 'This phone', subtitle: 'The answer that any app gets' },
    { id: NETWORK, title: 'This network’s DNS', subtitle: 'The network can read the name', badge: UNENCRYPTED },
    ...resolvers.filter(({ id }) => id !== selected.id).map(({ id, name }) => ({ id, title: name })),
];

function describeSource(source, resolvers) {
    if (source === PHONE) return { title: 'Ask this phone' };
    if (source === NETWORK) return { title: 'Ask this network’s DNS', badge: UNENCRYPTED };
    const resolver = resolvers.find(({ id }) => id === source);
    return resolver ? { title: `Ask ${resolver.name}`, badge: ENCRYPTED } : { title: 'Choose whom to ask' };
}

/** Shows whom a lookup will ask, and lets the user choose another. The selected resolver stays as it is. */
export default function SourcePicker({ value, onChange }) {
    const selected = useSelector(selectActiveResolver);
    const resolvers = useSelector(selectResolvers);
    const [listing, setListing] = useState(false);
    return (
        <>
            <Card>
                <Row
                    {...describeSource(value, resolvers)}
                    trailing={<ChevronDown size={size.icon} color={colors.muted} />}
                    onPress={() => setListing(true)}
                />
            </Card>
            {listing && (
                <PickerDialog
                    title="Whom to ask"
                    options={optionsFor(selected, resolvers)}
                    value={value}
                    onPick={onChange}
                    onClose={() => setListing(false)}
                />
            )}
        </>
    );
}
