import type { Position } from '../geo/projection';

export interface FragmentHeader {
  /** Shared by the fragments of one message: address, channel, sequence id and fragment count. */
  groupKey: string;
  fragmentCount: number;
  fragmentNumber: number;
}

/** One VDM or VDO line. */
export interface AisSentence {
  kind: 'ais';
  sentenceType: 'VDM' | 'VDO';
  /** Null when the sentence carries a whole message. */
  fragment: FragmentHeader | null;
  payload: string;
  fillBitCount: number;
}

export interface FixSentence {
  kind: 'fix';
  sentenceType: 'RMC' | 'GGA';
  /** UTC, since midnight. */
  timeOfDayMs: number | null;
  /** Null when the receiver reports no fix. */
  position: Position | null;
  sog: number | null;
  cog: number | null;
  /** East is positive. */
  variationDeg: number | null;
}

export interface MotionSentence {
  kind: 'motion';
  sentenceType: 'VTG';
  sog: number | null;
  cog: number | null;
}

export interface HeadingSentence {
  kind: 'heading';
  sentenceType: 'HDT' | 'HDG' | 'HDM';
  /** As transmitted: true in HDT, the sensor's reading in HDG, magnetic in HDM. */
  headingDeg: number | null;
  /** East is positive. */
  deviationDeg: number | null;
  /** East is positive. */
  variationDeg: number | null;
}

/** A sentence with a valid checksum whose content the app does not use. */
export interface UnsupportedSentence {
  kind: 'unsupported';
  sentenceType: string;
}

export type Sentence =
  AisSentence | FixSentence | MotionSentence | HeadingSentence | UnsupportedSentence;

export interface InvalidLine {
  kind: 'invalid';
  reason: 'checksum' | 'format';
}

export type ParsedLine = Sentence | InvalidLine;
