import Card from '~/components/Card';
import Row from '~/components/Row';
import Section from '~/components/Section';

/** Lists the places outside the app that have Sotto's switch, each `{ icon, title, subtitle }`. */
export default function QuickControls({ controls }) {
    return (
        <Section title="Without opening Sotto" note="Turning off with a tap needs an unlocked phone.">
            <Card>
                {controls.map(control => (
                    <Row key={control.title} {...control} />
                ))}
            </Card>
        </Section>
    );
}
