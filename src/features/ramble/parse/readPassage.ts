import type { Moment } from '../../../types/time';
import type { DayWords } from './dayWords';
import type { Piece } from './pieces';
import { readPiece, type Reading } from './readPiece';
import { tidied } from './wording';

/** Whether nothing was said but a day or a time. */
function isOnlyWhen({ phrases }: Reading): boolean {
  return phrases.every(({ text, sets }) => sets !== undefined || tidied(text) === '');
}

function startsParagraph(piece: Piece | undefined): boolean {
  return !piece || piece.follows === 'gap';
}

/** A pause can part a task from its day or time. They rejoin if no other task could be meant. */
function isPartedByPause([piece, next, third]: Piece[], now: Moment): boolean {
  if (!piece || piece.endsInColon || next?.follows !== 'stop' || next.endsInColon) return false;
  const reading = readPiece(piece.words, now);
  if (isOnlyWhen(reading)) return startsParagraph(piece);
  if (reading.plan.startTime !== null || !startsParagraph(third)) return false;
  return isOnlyWhen(readPiece(next.words, now));
}

/** In "dentist tomorrow at 3 and then gym at 5", the gym is tomorrow too. */
function dayHandedTo(piece: Piece, alone: Reading, heading?: DayWords, previous?: Reading) {
  const carriesOn = piece.follows === 'then' && alone.plan.startTime !== null;
  return carriesOn ? previous?.day : heading;
}

/**
 * Reads pieces in the light of their neighbours, until it has enough. A day on a line of its own
 * heads the lines below it, up to a blank line or the next heading.
 */
export function readPassage(pieces: Piece[], now: Moment, limit: number) {
  const unread = [...pieces];
  const readings: Reading[] = [];
  let heading: DayWords | undefined;

  while (unread[0] && readings.length < limit) {
    const [piece, next] = unread;
    const alone = readPiece(piece.words, now);
    const canHead = next && (piece.endsInColon || startsParagraph(piece) || heading);
    if (canHead && isOnlyWhen(alone) && alone.plan.startTime === null) {
      heading = alone.day;
      unread.shift();
      continue;
    }

    const taken = unread.splice(0, !heading && isPartedByPause(unread, now) ? 2 : 1);
    const words = taken.map((each) => each.words).join(' ');
    if (piece.endsInColon) heading = alone.day;
    readings.push(readPiece(words, now, dayHandedTo(piece, alone, heading, readings.at(-1))));
    if (startsParagraph(unread[0])) heading = undefined;
  }
  return { readings, unread, heading };
}
