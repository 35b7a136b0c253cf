const IPV6_GROUPS = 8;

export const readIpv4 = reader => `${reader.u8()}.${reader.u8()}.${reader.u8()}.${reader.u8()}`;

/** In RFC 5952's form, where `::` stands for the first longest run of two or more zero groups. */
export function readIpv6(reader) {
    const groups = [];
    let zeros = 0;
    let longest = 1;
    let gapEnd = 0;
    while (groups.length < IPV6_GROUPS) {
        const group = reader.u16();
        if (group === 0xffff && zeros === 5 && groups.length === 5) return `::ffff:${readIpv4(reader)}`;
        groups.push(group.toString(16));
        zeros = group === 0 ? zeros + 1 : 0;
        if (zeros > longest) {
            longest = zeros;
            gapEnd = groups.length;
        }
    }
    return gapEnd ? `${groups.slice(0, gapEnd - longest).join(':')}::${groups.slice(gapEnd).join(':')}` : groups.join(':');
}
