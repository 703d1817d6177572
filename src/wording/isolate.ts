const [START, END] = ['\u2068', '\u2069'];
const ISOLATES = /[\u2066-\u2069]/g;
/** Every right-to-left letter and every control of direction lies above this, so other text cannot move its neighbours. */
const CAN_TURN = /[\u0590-\uffff]/;

/** Keeps the direction of the user's text from reordering the words around it. An isolate ends with its line. */
export const isolate = (text: string): string =>
  text.replace(ISOLATES, '').replace(/.+/g, (line) => (CAN_TURN.test(line) ? START + line + END : line));

/** A line's pieces, of which every second one is isolated. */
export const splitIsolates = (line: string): string[] => line.split(/\u2068([^\u2069]*)\u2069?/);
