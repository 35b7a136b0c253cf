import { StyleSheet, Text, View } from 'react-native';
import Check from 'lucide-react-native/icons/check';
import { useDispatch, useSelector } from 'react-redux';

import Badge from '~/components/Badge';
import Row from '~/components/Row';
import { endpointFor, filterName, peerOf, PROTOCOL_NAMES, unsupportedReason } from '~/dns/resolver';
import { colors, size, space, type } from '~/global/theme';
import { toastFailure } from '~/global/toast';
import { chooseResolver } from '~/store/actions/protection';
import { selectActiveResolver, selectCapabilities, selectSettings } from '~/store/selectors';

/** Selects its resolver when tapped. It reads the store itself, so that a selection redraws two rows and not the list. */
export default function ResolverRow({ resolver, ...props }) {
    const dispatch = useDispatch();
    const active = useSelector(state => selectActiveResolver(state).id === resolver.id);
    const settings = useSelector(selectSettings);
    const { protocols, syncsLive } = useSelector(selectCapabilities);
    const endpoint = endpointFor(resolver, settings, protocols);

    const summary = resolver.summary ?? peerOf(endpoint).host;
    const badges = [
        { text: filterName(resolver) },
        { text: PROTOCOL_NAMES[endpoint.protocol] },
        resolver.synced && settings.syncEnabled && { text: syncsLive ? 'Synced' : 'Backed up' },
        unsupportedReason(resolver, protocols) && { text: 'Not for this phone', tone: 'bad' },
    ].filter(Boolean);

    return (
        <Row
            role="radio"
            aria-checked={active}
            aria-label={[resolver.name, summary, ...badges.map(({ text }) => text)].join(', ')}
            title={resolver.name}
            trailing={<View style={styles.tick}>{active && <Check size={size.icon} color={colors.accent} />}</View>}
            onPress={() => dispatch(chooseResolver(resolver.id)).catch(toastFailure)}
            {...props}
        >
            <Text style={type.note} numberOfLines={resolver.isPreset ? undefined : 1}>
                {summary}
            </Text>
            <View style={styles.badges}>
                {badges.map(({ tone, text }) => (
                    <Badge key={text} tone={tone}>
                        {text}
                    </Badge>
                ))}
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({
    // Its room is kept on every row, so that selecting rewraps no text.
    tick: { width: size.icon },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});
