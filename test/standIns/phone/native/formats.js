import * as v from 'valibot';

// What Swift's and Kotlin's decoders demand of each file.

const text = v.string();
const optionalText = v.optional(text);
const orNull = schema => v.nullish(schema, null);

export const Server = v.pipe(
    v.object({
        protocol: v.picklist(['doh', 'dot']),
        url: optionalText,
        serverName: optionalText,
        bootstrapIps: v.array(text),
    }),
    v.check(({ protocol, url, serverName }) => Boolean(protocol === 'doh' ? url : serverName)),
);

const Rule = v.object({
    action: v.picklist(['connect', 'disconnect']),
    interface: v.picklist(['any', 'wifi', 'cellular']),
    ssids: v.optional(v.array(text)),
    exceptions: v.optional(v.array(text)),
});

export const Rules = v.pipe(
    v.array(Rule),
    v.check(rules => rules.at(-1)?.interface === 'any' && !rules.at(-1).ssids),
);

const Resolver = v.object({ id: text, name: text, server: Server });

export const Setting = v.object({ mode: v.picklist(['off', 'opportunistic', 'hostname']), specifier: text });

const Pause = v.object({
    kind: v.picklist(['network', 'timed']),
    forSignIn: v.boolean(),
    startedAt: v.number(),
    until: v.number(),
    wifi: orNull(text),
    bootId: orNull(v.number()),
});

export const DesiredState = v.pipe(
    v.object({
        version: v.literal(2),
        revision: v.number(),
        enabled: v.boolean(),
        resolver: orNull(Resolver),
        rules: orNull(Rules),
        pause: orNull(Pause),
        wasSelected: v.boolean(),
        notices: v.array(text),
    }),
    v.check(({ enabled, resolver, rules }) => !enabled || (resolver !== null && rules !== null)),
);

export const NativeConfig = v.object({
    version: v.literal(2),
    resolvers: v.array(v.object({ id: text, name: text, key: text, server: orNull(Server), error: orNull(text) })),
    automationToken: orNull(text),
    wording: orNull(
        v.object({
            statuses: v.record(text, v.looseObject({ headline: text, summary: text })),
            messages: v.record(text, text),
        }),
    ),
});

export const Ownership = v.object({
    version: v.literal(2),
    earlier: Setting,
    written: v.array(Setting),
    resolver: Resolver,
});

export const Snapshot = v.looseObject({ version: v.literal(2), basis: text, headline: text, summary: text, footnote: text });
