/** @param {{ options: [value: unknown, label: string][] }} props */
export default function Select({ label, options, value, onChange }) {
    return (
        <label>
            {label}
            <select value={String(value)} onChange={event => onChange(options[event.target.selectedIndex][0])}>
                {options.map(([option, text]) => (
                    <option key={String(option)} value={String(option)}>
                        {text}
                    </option>
                ))}
            </select>
        </label>
    );
}
