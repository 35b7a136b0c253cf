import { useMemo } from 'react';
import { Text, View } from 'react-native';
import { useSelector } from 'react-redux';

import Screen from '~/components/Screen';
import { type } from '~/global/theme';
import { fromToolRun } from '~/tools/report/toolRun';

import { formatWhen } from './formatWhen';
import Report from './Report';

/** A result from History, as it was. Opening it contacts nobody. */
export default function PastRun({ route }) {
    const run = useSelector(state => state.history.find(({ id }) => id === route.params.id));
    const report = useMemo(() => fromToolRun(run), [run]);
    return (
        <Screen>
            <View>
                {report.input ? <Text style={type.body}>{report.input}</Text> : null}
                <Text style={type.note}>{formatWhen(report.at)}</Text>
            </View>
            <Report report={report} concealed={report} />
        </Screen>
    );
}
