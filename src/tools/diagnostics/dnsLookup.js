import { counted } from '../report/wording';
import { lookUp } from '../support/lookup';

export function dnsLookup(context, question) {
    const { name, type } = question;
    const noun = type === 'ANY' ? 'record' : `${type} record`;
    return lookUp(context, question, ({ count, exists, aliased }) => {
        if (count > 0) return { headline: counted(count, noun) };
        if (exists) return { headline: `No ${noun}`, detail: `${name} exists, but has no record of this type.` };
        const subject = aliased ? `${name} is an alias of a name that` : name;
        return { headline: 'No such name', detail: `${subject} does not exist (NXDOMAIN).` };
    });
}
