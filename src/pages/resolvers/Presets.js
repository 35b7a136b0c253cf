import { useDispatch, useSelector } from 'react-redux';

import Card from '~/components/Card';
import Choices from '~/components/Choices';
import Section from '~/components/Section';
import { PRESETS } from '~/dns/presets';
import { toastFailure } from '~/global/toast';
import { setPresetProtocol } from '~/store/actions/protection';
import { selectOs, selectPresetProtocol } from '~/store/selectors';

import { PROTOCOL_OPTIONS } from './options';
import ResolverRow from './ResolverRow';

export default function Presets() {
    const dispatch = useDispatch();
    const protocol = useSelector(selectPresetProtocol);
    const hasChoice = useSelector(state => selectOs(state).protocols.length > 1);

    return (
        <Section title="Presets">
            {hasChoice && (
                <Choices
                    label="Protocol for presets"
                    options={PROTOCOL_OPTIONS}
                    value={protocol}
                    onChange={chosen => dispatch(setPresetProtocol(chosen)).catch(toastFailure)}
                />
            )}
            <Card>
                {PRESETS.map(preset => (
                    <ResolverRow key={preset.id} resolver={preset} />
                ))}
            </Card>
        </Section>
    );
}
