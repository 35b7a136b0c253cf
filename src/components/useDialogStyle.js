import { useWindowDimensions } from 'react-native';

/** A dialog's size. The height limit is in points, because on iOS Paper puts it on a view whose parent has no set height. */
export default function useDialogStyle() {
    const { height } = useWindowDimensions();
    return { alignSelf: 'center', width: '88%', maxWidth: 420, maxHeight: height * 0.85 };
}
