import { StyleSheet, Text, View } from 'react-native';
import Check from 'lucide-react-native/icons/check';
import { useDispatch, useSelector } from 'react-redux';

import Badge from '~/components/Badge';
import Row from '~/components/Row';
import { endpointFor, FILTERING_NAMES, peerOf, PROTOCOL_NAMES, unsupportedReason } from '~/dns/resolver';
import { colors, size, space, type } from '~/global/theme';
import { toastFailure } from '~/global/toast';
import { chooseResolver } from '~/store/actions/protection';
import { selectActiveResolver, selectCapabilities, selectSettings } from '~/store/selectors';

/** Selects its resolver when tapped. It reads the store itself, so that a selection redraws two rows and not the list. */
export default function ResolverRow({ resolver, ...props }) {
    const dispatch = useDispatch();
    const active = useSelector(state => selectActiveResolver(state).id === resolver.id);
    const { protocols } = useSelector(selectCapabilities);
    const unsupported = unsupportedReason(resolver, protocols);
    const endpoint = endpointFor(resolver, useSelector(selectSettings), protocols);

    const summary = resolver.summary ?? peerOf(endpoint).host;
    const badges = [
        { tone: unsupported ? 'neutral' : 'good', text: PROTOCOL_NAMES[endpoint.protocol] },
        { tone: resolver.filtering === 'none' ? 'neutral' : 'warning', text: FILTERING_NAMES[resolver.filtering] },
        ...(unsupported ? [{ tone: 'bad', text: 'Not for this phone' }] : []),
    ];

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
