import * as v from 'valibot';

import { migrateData, SCHEMA_VERSION, type DocumentKind } from './migrations';

const envelopeSchema = v.object({
  schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
  data: v.optional(v.unknown()),
});

export function createEnvelope(data: unknown) {
  return { schemaVersion: SCHEMA_VERSION, data };
}

/** The parsed value, or undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The migrated `data` of `envelope`, or undefined when it is no envelope. Throws on a newer one. */
export function openEnvelope(kind: DocumentKind, envelope: unknown): unknown {
  const parsed = v.safeParse(envelopeSchema, envelope);
  if (!parsed.success) return undefined;
  return migrateData(kind, parsed.output.data, parsed.output.schemaVersion);
}
