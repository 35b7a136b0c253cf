import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import X from 'lucide-react-native/icons/x';

import Card from '~/components/Card';
import IconButton from '~/components/IconButton';
import Row from '~/components/Row';
import { colors, space } from '~/global/theme';

/** A space at either end counts in a match but cannot be seen, and keyboards add one unasked. */
function spaceNote(name) {
    if (name.endsWith(' ')) return 'Ends with a space';
    return name.startsWith(' ') ? 'Starts with a space' : null;
}

/** Newest first. The memo keeps each keystroke in the field above from redrawing a hundred rows. */
export default memo(function ListedNames({ names, onChange }) {
    const remove = name => onChange(list => ({ names: list.names.filter(each => each !== name), typed: list.typed }));
    return (
        <Card>
            {[...names].reverse().map(name => (
                <Row
                    key={name}
                    title={name}
                    subtitle={spaceNote(name)}
                    trailing={
                        <View style={styles.remove}>
                            <IconButton
                                icon={X}
                                label={`Remove “${name}”`}
                                color={colors.muted}
                                onPress={() => remove(name)}
                            />
                        </View>
                    }
                />
            ))}
        </Card>
    );
});

const styles = StyleSheet.create({ remove: { margin: -space.sm } });
