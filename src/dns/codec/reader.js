import { DnsFormatError } from './error';
import { ESCAPES, LABEL_TEXT } from './text';

export const MAX_LABEL_BYTES = 63;
export const MAX_NAME_BYTES = 255;
const QUESTION_OFFSET = 12;
const POINTER = 0xc0;
// A name has at most 127 labels, and needs no more than one pointer for each.
const MAX_POINTERS = 127;

const ascii = new TextDecoder();

/** A cursor over one message. No read goes past `end`, which `within` narrows to one record or option. */
export class Reader {
    constructor(bytes) {
        this.bytes = bytes;
        this.offset = 0;
        this.end = bytes.length;
        this.askedName = null;
    }

    get remaining() {
        return this.end - this.offset;
    }

    /** Moves past `count` bytes, and returns where they start. */
    skip(count) {
        const start = this.offset;
        if (start + count > this.end) throw new DnsFormatError('a record is cut short or missing');
        this.offset = start + count;
        return start;
    }

    u8() {
        return this.bytes[this.skip(1)];
    }

    u16() {
        const at = this.skip(2);
        return (this.bytes[at] << 8) | this.bytes[at + 1];
    }

    u32() {
        return this.u16() * 0x10000 + this.u16();
    }

    take(count = this.remaining) {
        return this.bytes.subarray(this.skip(count), this.offset);
    }

    /** These bytes as they are written between quotes. Those that need no escape are decoded a run at a time. */
    text(count = this.remaining) {
        const { bytes } = this;
        let text = '';
        let runStart = this.skip(count);
        for (let at = runStart; at < this.offset; at++) {
            if (ESCAPES[bytes[at]] === null) continue;
            text += ascii.decode(bytes.subarray(runStart, at)) + ESCAPES[bytes[at]];
            runStart = at + 1;
        }
        return text + ascii.decode(bytes.subarray(runStart, this.offset));
    }

    /** Reads a 16-bit length, then has `read` consume exactly that many bytes. */
    within(read) {
        const outerEnd = this.end;
        const start = this.skip(this.u16());
        this.end = this.offset;
        this.offset = start;
        const value = read(this);
        if (this.offset < this.end) throw new DnsFormatError('a record is longer than its type allows');
        this.end = outerEnd;
        return value;
    }

    untilEnd(read) {
        const values = [];
        while (this.offset < this.end) values.push(read(this));
        return values;
    }

    /** An absolute name with its final dot, in the case that the server sent. */
    name() {
        const { bytes, offset, askedName } = this;
        if (offset === QUESTION_OFFSET) return (this.askedName = this.labels());
        // Most names in a reply are nothing but a pointer to the question's.
        if (bytes[offset] !== POINTER || bytes[offset + 1] !== QUESTION_OFFSET) return this.labels();
        this.skip(2);
        return askedName;
    }

    labels() {
        const { bytes } = this;
        let text = '';
        let size = 1;
        let pointers = 0;
        let resumeAt;
        for (let length = this.u8(); length > 0; length = this.u8()) {
            if (length >= POINTER) {
                const target = ((length - POINTER) << 8) | this.u8();
                if (target >= this.offset - 2 || ++pointers > MAX_POINTERS) {
                    throw new DnsFormatError('a name’s pointers loop or lead forward');
                }
                resumeAt ??= this.offset;
                this.offset = target;
            } else {
                size += length + 1;
                if (length > MAX_LABEL_BYTES || size > MAX_NAME_BYTES) throw new DnsFormatError('a name is too long');
                for (let at = this.skip(length); at < this.offset; at++) text += LABEL_TEXT[bytes[at]];
                text += '.';
            }
        }
        this.offset = resumeAt ?? this.offset;
        return text || '.';
    }
}
