import { useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import { describeLocationNeed } from '~/dns/rules/locationWording';
import { selectStatusInputs } from '~/store/selectors';

import useAllowLocation from './useAllowLocation';

/** Offers location when these settings need Wi-Fi names that Sotto cannot read. */
export default function LocationNotice({ settings }) {
    const words = describeLocationNeed(settings, useSelector(selectStatusInputs));
    const allowLocation = useAllowLocation();
    return words && <Banner {...words} actions={[{ ...allowLocation, kind: 'tonal' }]} />;
}
