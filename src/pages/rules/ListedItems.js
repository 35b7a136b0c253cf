import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import X from 'lucide-react-native/icons/x';

import Button from '~/components/Button';
import Card from '~/components/Card';
import IconButton from '~/components/IconButton';
import Row from '~/components/Row';
import { removeItem } from '~/dns/input/rulesDraft';
import { colors, space } from '~/global/theme';

const MAX_OPEN_LENGTH = 5;

/**
 * Newest first. A long list opens folded behind one button, so that the screen opens quickly and its other parts stay in reach.
 * The memo keeps each keystroke in the field above from redrawing a hundred rows.
 */
export default memo(function ListedItems({ items, noteFor, onChange }) {
    const [folded, setFolded] = useState(items.length > MAX_OPEN_LENGTH ? items : []);
    const shown = items.filter(item => !folded.includes(item)).reverse();

    return (
        <>
            {shown.length > 0 && (
                <Card>
                    {shown.map(item => (
                        <Row
                            key={item}
                            title={item}
                            subtitle={noteFor(item)}
                            trailing={
                                <View style={styles.remove}>
                                    <IconButton
                                        icon={X}
                                        label={`Remove “${item}”`}
                                        color={colors.muted}
                                        onPress={() => onChange(list => removeItem(list, item))}
                                    />
                                </View>
                            }
                        />
                    ))}
                </Card>
            )}
            {shown.length < items.length && (
                <Button kind="text" onPress={() => setFolded([])}>
                    Show all {items.length}
                </Button>
            )}
        </>
    );
});

const styles = StyleSheet.create({ remove: { margin: -space.sm } });
