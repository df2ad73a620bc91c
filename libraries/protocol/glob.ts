// Matrix globs: `*` matches any sequence and `?` any one UTF-16 code unit. Each segment between stars takes its earliest
// match, so the time is at most proportional to `text.length * pattern.length`. A regular expression could be exponential.

type IndexPredicate = (index: number) => boolean;

const WORD_CHARACTER = /\w/;

function matchesSegmentAt(text: string, segment: string, start: number): boolean {
    for (let offset = 0; offset < segment.length; offset++) {
        if (segment[offset] !== text[start + offset] && segment[offset] !== '?') {
            return false;
        }
    }
    return true;
}

function findSegment(text: string, segment: string, fromIndex: number, isAllowedStart: IndexPredicate): number | undefined {
    for (let start = fromIndex; start + segment.length <= text.length; start++) {
        if (matchesSegmentAt(text, segment, start) && isAllowedStart(start)) {
            return start;
        }
    }
    return undefined;
}

function matchesBetweenBoundaries(text: string, pattern: string, isStart: IndexPredicate, isEnd = isStart): boolean {
    const segments = pattern.split('*');
    let cursor = 0;
    for (const [index, segment] of segments.entries()) {
        const start = findSegment(text, segment, cursor, (candidate) => (
            (index > 0 || isStart(candidate)) && (index < segments.length - 1 || isEnd(candidate + segment.length))
        ));
        if (start === undefined) {
            return false;
        }
        cursor = start + segment.length;
    }
    return true;
}

/** Returns whether `pattern` matches all of `text`. */
export function matchesGlob(text: string, pattern: string): boolean {
    return matchesBetweenBoundaries(text, pattern, (index) => index === 0, (index) => index === text.length);
}

/** Returns whether `pattern` matches a substring of `text` that starts and ends at word boundaries. */
export function matchesGlobInWords(text: string, pattern: string): boolean {
    return matchesBetweenBoundaries(text, pattern, (index) => (
        !WORD_CHARACTER.test(text.charAt(index - 1)) || !WORD_CHARACTER.test(text.charAt(index))
    ));
}
