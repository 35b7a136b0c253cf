import { counted } from '../report/wording';
import { lookUp } from '../support/lookup';

export const reverseDns = (context, question) =>
    lookUp(context, question, ({ count }) => {
        if (count > 0) return { headline: counted(count, 'name') };
        return { headline: 'No name', detail: `${question.ip} has no PTR record.` };
    });
