import ipaddr from 'ipaddr.js';

import { counted } from '../report/wording';
import { listRecords } from '../support/records';

function pointerName(ip) {
    const address = ipaddr.parse(ip);
    if (address.kind() === 'ipv4') return `${address.toByteArray().reverse().join('.')}.in-addr.arpa`;
    return `${address.toFixedLengthString().match(/\w/g).reverse().join('.')}.ip6.arpa`;
}

export const reverseDns = (context, { ip }) =>
    listRecords(context, { name: pointerName(ip), type: 'PTR' }, ({ count }) =>
        count > 0 ? { headline: counted(count, 'name') } : { headline: 'No name', detail: `${ip} has no PTR record.` },
    );
