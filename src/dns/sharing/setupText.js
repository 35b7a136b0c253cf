import hash from '@emotion/hash';
import { fromByteArray, toByteArray } from 'base64-js';
import * as v from 'valibot';

import { foldWidth } from '../input/pasted';
import { ExceptedDomains, RuleMode, SharedResolver, validate, WifiNames } from '../schema';

const VERSION = 1;
const MAX_BYTES = 1_000_000;

const OPENING = /BEGINSOTTOV\d+SETUP/i;
const BLOCK = /^BEGINSOTTOV(\d+)SETUP(.*?)ENDSOTTOSETUP/i;

const INTRODUCTION =
    'Resolvers and rules from Sotto. To use them, copy this whole message, open Sotto, and go to Settings, then Import set-up. Keep it private: it holds any account id that is in an address.';

const Setup = v.object({
    resolvers: v.array(SharedResolver),
    rules: v.object({ ruleMode: RuleMode, includeSsids: WifiNames, excludeSsids: WifiNames }),
    exceptions: v.optional(
        v.object({ exceptCarrier: v.boolean(), exceptLocal: v.boolean(), exceptedDomains: ExceptedDomains }),
    ),
});

const SetupJson = v.pipe(v.string(), v.parseJson(), Setup);

const ERRORS = {
    tooLong: 'This text is over 1 MB, which no set-up is. Copy only the message that Sotto shared.',
    none: 'There is no set-up in this text. On the other phone, use Share set-up in Sotto’s Settings.',
    noStart: 'The start of the set-up is cut off. Copy the whole message, from “BEGIN SOTTO”.',
    noEnd: 'The end of the set-up is cut off. Copy the whole message, down to “END SOTTO SETUP”.',
    several: 'This text holds more than one set-up. Copy only the one that you want.',
    newer: 'This set-up is from a newer Sotto. Update the app on this phone.',
    altered: 'Part of the set-up was lost or changed on the way. Share it again in one message, by mail if it is long.',
    invalid: 'This set-up holds a resolver or rule that is not valid. Share it again from the other phone.',
};

/**
 * The set-up as text to send. Its data is in Base64, which has none of the quotes, links, spaces and formatting marks that
 * mail and chat apps rewrite, behind a checksum that shows any other change.
 *
 * @param {{ resolvers: object[], settings: object, takesExceptions: boolean }} phone
 */
export function writeSetupText({ resolvers, settings, takesExceptions }) {
    // The schema drops every field that it does not name, such as ids and the automation token.
    const json = JSON.stringify(
        v.parse(Setup, { resolvers, rules: settings, exceptions: takesExceptions ? settings : undefined }),
    );
    const lines = fromByteArray(new TextEncoder().encode(`${hash(json)} ${json}`)).match(/[^=]{1,64}/g);
    return [INTRODUCTION, '', `BEGIN SOTTO V${VERSION} SETUP`, ...lines, 'END SOTTO SETUP'].join('\n');
}

export const isTooLong = text => text.length > MAX_BYTES || new TextEncoder().encode(text).length > MAX_BYTES;

/** @returns {{ version: number, base64: string } | { error: string }} */
function findBlock(text) {
    // Without all that Base64 lacks, it does not matter how the lines were wrapped, indented or quoted.
    const bare = foldWidth(text).replace(/[^A-Za-z\d+/]+/g, '');
    const start = bare.search(OPENING);
    if (start < 0) return { error: /ENDSOTTOSETUP/i.test(bare) ? ERRORS.noStart : ERRORS.none };

    const [block, version, base64] = BLOCK.exec(bare.slice(start)) ?? [];
    if (!block || OPENING.test(base64)) return { error: ERRORS.noEnd };
    if (OPENING.test(bare.replaceAll(block, ''))) return { error: ERRORS.several };
    return { version: Number(version), base64 };
}

/** @returns {{ setup: object } | { error: string }} The error is fit to show, and says what to do. */
export function readSetupText(text) {
    if (isTooLong(text)) return { error: ERRORS.tooLong };
    const { version, base64, error } = findBlock(text);
    if (error) return { error };
    if (version > VERSION) return { error: ERRORS.newer };

    const decoded = new TextDecoder().decode(toByteArray(base64.padEnd(Math.ceil(base64.length / 4) * 4, '=')));
    const json = decoded.slice(decoded.indexOf(' ') + 1);
    if (decoded !== `${hash(json)} ${json}`) return { error: ERRORS.altered };

    const { value: setup } = validate(SetupJson, json);
    return setup ? { setup } : { error: ERRORS.invalid };
}
