import type { AlarmTone } from '@/engine/alarms/types';

const SAMPLE_RATE_HZ = 22_050;
const FADE_DURATION_S = 0.008;

/** A frequency of 0 is a pause. */
type Note = [frequencyHz: number, durationS: number];

function repeatNotes(count: number, ...notes: Note[]): Note[] {
  return Array.from({ length: count }, () => notes).flat();
}

/** The pitches suit a phone's speaker. `distress` is the marine radiotelephone alarm signal. */
export const NOTES_BY_TONE: Record<AlarmTone, Note[]> = {
  distress: repeatNotes(8, [2200, 0.25], [1300, 0.25]),
  collision: repeatNotes(2, ...repeatNotes(5, [1760, 0.16], [0, 0.1]), [0, 0.7]),
  caution: [
    [1175, 0.25],
    [0, 0.05],
    [880, 0.4],
    [0, 2.3],
  ],
};

/** Returns a mono 16-bit PCM WAV file. */
export function createWavFile(notes: readonly Note[]): Buffer {
  const samples = Int16Array.from(notes.flatMap(createSamples));
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per sample
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

function createSamples([frequencyHz, durationS]: Note): number[] {
  return Array.from({ length: Math.round(durationS * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    // The fade prevents a click at each end.
    const gain = Math.min(1, timeS / FADE_DURATION_S, (durationS - timeS) / FADE_DURATION_S);
    return 31_000 * gain * Math.sin(2 * Math.PI * frequencyHz * timeS);
  });
}
