import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import Button from '~/components/Button';
import { size, space } from '~/global/theme';
import { selectMayBlockSites, selectUsesActiveResolver } from '~/store/actions/siteCheck';
import { selectStatus } from '~/store/selectors';

/** Home's way to the site check. It keeps its room while protection is off, so that the switch stays under the thumb. */
export default function SiteCheckRow() {
    const { navigate } = useNavigation();
    const mayBlock = useSelector(selectMayBlockSites);
    const inUse = useSelector(selectUsesActiveResolver);
    const outage = useSelector(state => selectStatus(state).outage);
    if (!mayBlock) return null;

    return (
        <View style={styles.room}>
            {inUse && !outage && (
                <Button kind="text" onPress={() => navigate('SiteCheck')}>
                    A site won’t open?
                </Button>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ room: { minHeight: size.touch, marginVertical: -space.sm } });
