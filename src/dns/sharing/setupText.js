import hash from '@emotion/hash';
import { fromByteArray, toByteArray } from 'base64-js';
import * as v from 'valibot';

import { foldWidth } from '../input/pasted';
import { ExceptedDomains, RuleMode, SharedResolver, validate, WifiNames } from '../schema';

const VERSION = 1;
const MAX_BYTES = 1_000_000;

/** All that Base64 lacks. Ignoring it, it does not matter how the lines were wrapped, indented or quoted. */
const FILLER = '[^A-Za-z\\d+/]';
const withoutFiller = text => text.replace(new RegExp(`${FILLER}+`, 'g'), '');
const spaced = word => [...word].map(letter => `${letter}${FILLER}*`).join('');

/** The first line of a set-up, with its version in the group, or the last line. */
const MARKER = new RegExp(`${spaced('BEGINSOTTOV')}(\\d+)${FILLER}*${spaced('SETUP')}|${spaced('ENDSOTTOSETUP')}`, 'gi');

const LIGATURES_AND_FULL_WIDTH = /[\ufb00-\ufb06\uff01-\uff5e]+/g;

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

const isTooLong = text => text.length > MAX_BYTES || new TextEncoder().encode(text).length > MAX_BYTES;

/** @returns {{ version: number, base64: string } | { error: string }} */
function findBlock(text) {
    let opening, block;
    let error = ERRORS.none;
    for (const marker of text.matchAll(MARKER)) {
        if (marker[1]) {
            if (opening) break;
            opening = marker;
        } else if (opening) {
            const base64 = withoutFiller(text.slice(opening.index + opening[0].length, marker.index));
            const version = Number(opening[1]);
            if (block && (block.version !== version || block.base64 !== base64)) return { error: ERRORS.several };
            block = { version, base64 };
            opening = null;
        } else {
            error = ERRORS.noStart;
        }
    }
    if (opening) return { error: block ? ERRORS.several : ERRORS.noEnd };
    return block ?? { error };
}

/** @returns {{ setup: object } | { error: string }} The error is fit to show, and says what to do. */
export function readSetupText(text) {
    if (isTooLong(text)) return { error: ERRORS.tooLong };
    const { version, base64, error } = findBlock(text.replace(LIGATURES_AND_FULL_WIDTH, foldWidth));
    if (error) return { error };
    if (version > VERSION) return { error: ERRORS.newer };

    const decoded = new TextDecoder().decode(toByteArray(base64.padEnd(Math.ceil(base64.length / 4) * 4, '=')));
    const json = decoded.slice(decoded.indexOf(' ') + 1);
    if (decoded !== `${hash(json)} ${json}`) return { error: ERRORS.altered };

    const { value: setup } = validate(SetupJson, json);
    return setup ? { setup } : { error: ERRORS.invalid };
}
