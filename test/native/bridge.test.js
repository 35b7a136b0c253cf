import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseSync, traverse } from '@babel/core';

const ROOT = join(__dirname, '../..');
const SERVICES = 'src/services';

const read = path => readFileSync(join(ROOT, path), 'utf8');
const captured = (text, pattern) => Array.from(text.matchAll(pattern), match => match[1]);
const sorted = names => [...new Set(names)].sort();

/** What src/services asks of the module. A function is written as its name and the number of its arguments. */
function readBindings() {
    const found = { name: null, functions: [], events: [] };
    for (const file of readdirSync(join(ROOT, SERVICES)).filter(name => name.endsWith('.js'))) {
        traverse(parseSync(read(join(SERVICES, file)), { configFile: false }), {
            CallExpression({ node: { callee, arguments: args } }) {
                if (callee.name === 'requireNativeModule') found.name = args[0].value;
                if (callee.name === 'listen') found.events.push(args[0].value);
                // Every Expo module has addListener.
                if (callee.object?.name === 'native' && callee.property.name !== 'addListener') {
                    found.functions.push(`${callee.property.name}/${args.length}`);
                }
            },
        });
    }
    return found;
}

const bindings = readBindings();

describe.each([
    ['Swift', 'modules/sotto-dns/ios/SottoDnsModule.swift', []],
    // Android's backup changes only at install, so it has nothing to announce.
    ['Kotlin', 'modules/sotto-dns/android/src/main/java/expo/modules/sottodns/SottoDnsModule.kt', ['onCloudChange']],
])('the module in %s', (_, path, neverSent) => {
    const source = read(path);

    test('has the name that JavaScript asks for', () => {
        expect(captured(source, /\bName\("(\w+)"\)/g)).toEqual([bindings.name]);
    });

    test('has the functions that JavaScript calls, with as many arguments, and no others', () => {
        const functions = Array.from(source.matchAll(/AsyncFunction\("(\w+)"\)(.*?)->/g), ([, name, parameters]) => {
            return `${name}/${captured(parameters, /(\w+): (?!Promise)/g).length}`;
        });
        expect(functions).toContain('apply/1');
        expect(functions.sort()).toEqual(sorted(bindings.functions));
    });

    test('declares and sends the events that JavaScript listens for, and no others', () => {
        const [declared] = captured(source, /\bEvents\((.+)\)/g);
        expect(sorted(captured(declared, /"(\w+)"/g))).toEqual(sorted(bindings.events));
        expect(sorted([...captured(source, /sendEvent\("(\w+)"/g), ...neverSent])).toEqual(sorted(bindings.events));
    });
});
