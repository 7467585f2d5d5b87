import type { Moment } from '../../types/time';
import { toDraft, type Draft } from './drafts';
import { splitIntoPieces } from './parse/pieces';
import { readPassage } from './parse/readPassage';

const DRAFT_LIMIT = 20;

export type RamblePlan = {
  drafts: Draft[];
  /** What did not fit into this plan, and how many pieces that is. */
  rest: { transcript: string; count: number } | null;
};

export function makePlan(transcript: string, now: Moment): RamblePlan {
  const { readings, unread, heading } = readPassage(splitIntoPieces(transcript), now, DRAFT_LIMIT);
  const drafts = readings.map(toDraft);
  if (!unread[0]) return { drafts, rest: null };

  const headingLine = heading ? `${heading.text}:\n` : '';
  const left = transcript.slice(unread[0].index).trim();
  return { drafts, rest: { transcript: headingLine + left, count: unread.length } };
}
