import { z } from 'zod';

/** Raise this, with a tested migration, whenever a stored record changes shape. */
const FORMAT_VERSION = 1;

const headerSchema = z.object({ version: z.int().positive(), recordCount: z.int().optional() });

interface DecodedRecords<StoredRecord> {
  records: StoredRecord[];
  problem: 'damaged' | 'newerVersion' | null;
}

/** JSON Lines: a header, then one record per line, so damage to one line spares the others. */
export function encodeRecords(records: readonly unknown[]): string {
  const header = { version: FORMAT_VERSION, recordCount: records.length };
  return [header, ...records].map((value) => JSON.stringify(value)).join('\n');
}

export function decodeRecords<StoredRecord>(
  text: string,
  schema: z.ZodType<StoredRecord>,
): DecodedRecords<StoredRecord> {
  const [headerValue, ...recordValues] = text.split('\n').map(parseJsonOrNull);
  const header = headerSchema.safeParse(headerValue).data;
  const records = recordValues.flatMap((value) => {
    const result = schema.safeParse(value);
    return result.success ? [result.data] : [];
  });

  if (header !== undefined && header.version > FORMAT_VERSION)
    return { records, problem: 'newerVersion' };
  const isComplete =
    header?.recordCount === records.length && recordValues.length === records.length;
  return { records, problem: isComplete ? null : 'damaged' };
}

function parseJsonOrNull(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}
