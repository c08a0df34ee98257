import type { ZodType } from "zod";
import { hasLowConfidence, type Span } from "./layout/span";
import type { PageRegion, ReadingEvidence } from "./positioned-text";

/** A field's value with its provenance. */
export interface Reading<Value> {
  value: Value;
  region: PageRegion;
  isDoubtful: boolean;
}

/** A reading that is doubtful only if its span was poorly recognised. */
export function createReading<Value>(value: Value, span: Span): Reading<Value> {
  const { pageIndex, x, y, width, height } = span;
  return { value, region: { pageIndex, x, y, width, height }, isDoubtful: hasLowConfidence(span) };
}

export function doubtIf<Value>(condition: boolean, reading: Reading<Value>): Reading<Value> {
  return condition ? { ...reading, isDoubtful: true } : reading;
}

/** For a value that a sum or a check digit has verified. */
export function confirmReading<Value>(reading: Reading<Value>): Reading<Value> {
  return { ...reading, isDoubtful: false };
}

/** Validates the fields of a draft, and collects their regions and doubts. */
export class EvidenceRecorder {
  private readonly doubts = new Set<string>();
  private readonly regions: Record<string, PageRegion> = {};

  /** Returns the field's value. One that `schema` rejects becomes null and a doubt. */
  recordField<Value>(
    path: string,
    reading: Reading<Value> | undefined,
    schema: ZodType<Value>,
  ): Value | null {
    if (!reading) return null;
    const result = schema.safeParse(reading.value);
    this.regions[path] = reading.region;
    if (reading.isDoubtful || !result.success) this.addDoubt(path);
    return result.success ? result.data : null;
  }

  addDoubt(path: string): void {
    this.doubts.add(path);
  }

  getEvidence(): ReadingEvidence {
    return { doubts: [...this.doubts], regions: this.regions };
  }
}
