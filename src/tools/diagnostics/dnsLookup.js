import { counted } from '../report/wording';
import { listRecords } from '../support/records';

export const dnsLookup = (context, { name, type }) =>
    listRecords(context, { name, type }, ({ count, exists, aliased }) => {
        if (count > 0) return { headline: counted(count, `${type} record`) };
        if (exists) return { headline: `No ${type} record`, detail: `${name} exists, but has no record of this type.` };
        const subject = aliased ? `${name} is an alias of a name that` : name;
        return { headline: 'No such name', detail: `${subject} does not exist (NXDOMAIN).` };
    });
