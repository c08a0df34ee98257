import type { PageRegion, ReadingEvidence } from "@iom/reader/positioned-text";
import { Observable } from "../../data/observable";
import type { DocumentPage } from "../../platform/documents/document-page";

/** Pairs a field's id, which outlasts the adding and removing of lines, with its path in a draft. */
export type FieldSource = readonly [fieldId: string, draftPath: string];

/** Where each field of a review was read, which are doubtful, and which one is being looked at. */
export class EvidenceStore {
  readonly pages = new Observable<readonly DocumentPage[]>([]);
  readonly doubtfulIds = new Observable<readonly string[]>([]);
  readonly activeId = new Observable<string | null>(null);
  readonly activeRegion = new Observable<PageRegion | null>(null);
  private readonly regions = new Map<string, PageRegion>();

  addPages(pages: readonly DocumentPage[]): void {
    this.pages.setValue([...this.pages.getValue(), ...pages]);
  }

  recordFields({ regions, doubts }: ReadingEvidence, sources: readonly FieldSource[]): void {
    const doubtfulIds = new Set(this.doubtfulIds.getValue());
    for (const [fieldId, path] of sources) {
      const region = regions[path];
      if (region) this.regions.set(fieldId, region);
      if (doubts.some((doubt) => `${path}.`.startsWith(`${doubt}.`))) doubtfulIds.add(fieldId);
      else doubtfulIds.delete(fieldId);
    }
    this.doubtfulIds.setValue([...doubtfulIds]);
  }

  /** False when nothing could be read from the pages. */
  hasSources(): boolean {
    return this.regions.size > 0;
  }

  showField(fieldId: string): void {
    this.activeId.setValue(fieldId);
    this.activeRegion.setValue(this.regions.get(fieldId) ?? null);
  }

  addDoubt(fieldId: string): void {
    this.doubtfulIds.setValue([...new Set([fieldId, ...this.doubtfulIds.getValue()])]);
  }

  clearDoubt(fieldId: string): void {
    if (this.doubtfulIds.getValue().includes(fieldId)) this.keepDoubts((id) => id !== fieldId);
  }

  /** A row's field ids start with its own. */
  removeRow(rowId: string): void {
    this.keepDoubts((id) => !id.startsWith(`${rowId}.`));
  }

  private keepDoubts(predicate: (fieldId: string) => boolean): void {
    this.doubtfulIds.setValue(this.doubtfulIds.getValue().filter(predicate));
  }
}
