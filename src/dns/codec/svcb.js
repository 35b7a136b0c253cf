import { fromByteArray } from 'base64-js';

import { readIpv4, readIpv6 } from './addresses';

const list = read => reader => reader.untilEnd(read).join(',');

const readOpaque = reader => (reader.remaining > 0 ? `"${reader.text()}"` : '');

// A comma or backslash inside one protocol name is escaped for the list, and then again for the quotes.
const readProtocols = list(reader => reader.text(reader.u8()).replace(/,|\\\\/g, '\\\\$&'));

const keyName = key => PARAMETERS[key]?.name ?? `key${key}`;

/** By key number. */
const PARAMETERS = [
    { name: 'mandatory', read: list(reader => keyName(reader.u16())) },
    { name: 'alpn', read: reader => `"${readProtocols(reader)}"` },
    { name: 'no-default-alpn', read: () => '' },
    { name: 'port', read: reader => String(reader.u16()) },
    { name: 'ipv4hint', read: list(readIpv4) },
    { name: 'ech', read: reader => fromByteArray(reader.take()) },
    { name: 'ipv6hint', read: list(readIpv6) },
    { name: 'dohpath', read: readOpaque },
];

function readParameter(reader) {
    const key = reader.u16();
    const value = reader.within(PARAMETERS[key]?.read ?? readOpaque);
    return value ? `${keyName(key)}=${value}` : keyName(key);
}

/** The data of an SVCB or HTTPS record (RFC 9460). */
export const readServiceBinding = reader => [reader.u16(), reader.name(), ...reader.untilEnd(readParameter)].join(' ');
