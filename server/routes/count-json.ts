import { LIMITS } from '@/domain/schema/limits';

const [QUOTE, BACKSLASH, COMMA, COLON, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [
  ...'"\\,:[]{}',
].map((character) => character.charCodeAt(0));

/**
 * The limit that a `/sync` body passes, if any. It is counted on the text, since parsing and
 * checking cost by the value, and 16 MiB can hold eight million. Bad JSON is left to the parser.
 */
export function findExcess(json: string): string | undefined {
  let [depth, change] = [0, 1];
  let [values, keys, valuesBefore, keysBefore] = [0, 0, 0, 0];
  for (let at = 0; at < json.length; at++) {
    const code = json.charCodeAt(at);
    if (code === QUOTE) {
      while (++at < json.length && json.charCodeAt(at) !== QUOTE)
        if (json.charCodeAt(at) === BACKSLASH) at++;
    } else if (code === CLOSE_LIST || code === CLOSE_OBJECT) {
      depth--;
    } else if (code === COLON) {
      if (++keys > LIMITS.keysPerRequest)
        return `The request holds more than ${LIMITS.keysPerRequest} keys`;
      if (keys - keysBefore > LIMITS.keysPerChange)
        return `Change ${change} holds more than ${LIMITS.keysPerChange} keys`;
    } else if (code === COMMA || code === OPEN_LIST || code === OPEN_OBJECT) {
      if (code !== COMMA) depth++;
      else if (depth === 1) [change, valuesBefore, keysBefore] = [change + 1, values, keys];
      if (++values > LIMITS.valuesPerRequest)
        return `The request holds more than ${LIMITS.valuesPerRequest} values`;
      if (values - valuesBefore > LIMITS.valuesPerChange)
        return `Change ${change} holds more than ${LIMITS.valuesPerChange} values`;
    }
  }
  return undefined;
}
