import type { SupplierProduct } from "@iom/core/contract/suppliers";
import { keySupplierItems } from "@iom/core/rules/supplier-items";
import { Observable } from "../../data/observable";
import {
  BLANK_FACTS,
  completeLine,
  markTyped,
  type LineFacts,
  type LinkedProduct,
} from "./complete-line";
import { LINE_FIELDS, type ReviewForm, type ReviewLine } from "./review-values";

const COMPARED_FIELDS = [...LINE_FIELDS, "productId", "isNewProduct"] as const;

const FIGURE_FIELDS = ["pricedQty", "unitPrice"];

export type FactsByLine = ReadonlyMap<ReviewLine["id"], LineFacts>;

/** Holds the facts of a form's lines, and keeps their derived fields in step with them. */
export class LineStore {
  readonly facts: Observable<FactsByLine>;
  private itemsByKey = new Map<string, SupplierProduct>();
  private itemsByProduct = new Map<string | undefined, SupplierProduct>();

  constructor(
    private readonly form: Pick<ReviewForm, "getValues" | "setValue" | "clearErrors">,
    facts: FactsByLine,
  ) {
    this.facts = new Observable(facts);
  }

  listLines(): ReviewLine[] {
    return this.form.getValues("lines") ?? [];
  }

  getFacts(lineId: ReviewLine["id"]): LineFacts {
    return this.facts.getValue().get(lineId) ?? BLANK_FACTS;
  }

  setSupplierItems(items: readonly SupplierProduct[]): void {
    this.itemsByKey = new Map(items.map((item) => [item.itemKey, item]));
    this.itemsByProduct = new Map(items.map((item) => [item.productId, item]));
    this.updateFacts((facts) => facts);
  }

  recordEdit(lineId: ReviewLine["id"], field: string): void {
    // A figure identifies no item, so only its first key changes the facts.
    if (FIGURE_FIELDS.includes(field) && this.getFacts(lineId).typedFields.includes(field)) return;
    this.updateFacts((facts, line) => (line.id === lineId ? markTyped(facts, field) : facts));
  }

  /** A null `product` creates a new one, even if the supplier's item is known. */
  chooseProduct(lineId: ReviewLine["id"], product: LinkedProduct | null): void {
    const index = this.listLines().findIndex((line) => line.id === lineId);
    if (index === -1) return;
    this.form.setValue(`lines.${index}.productId`, product?.productId ?? null, {
      shouldDirty: true,
      shouldValidate: true,
    });
    this.updateFacts((facts, line) =>
      line.id === lineId ? markTyped({ ...facts, product }, "productId") : facts,
    );
  }

  /** Makes each set or carton of unknown size one stock unit. */
  stockAsPriced(): void {
    const lines = this.listLines();
    const unsizedIds = new Set(
      lines.filter((line) => !line.unitsPerPricedUnit).map((line) => line.id),
    );
    this.writeLines(
      lines.map((line) => (unsizedIds.has(line.id) ? { ...line, unitsPerPricedUnit: 1 } : line)),
    );
    this.updateFacts((facts, line) =>
      unsizedIds.has(line.id) ? markTyped(facts, "unitsPerPricedUnit") : facts,
    );
  }

  updateFacts(update: (facts: LineFacts, line: ReviewLine, index: number) => LineFacts): void {
    const lines = this.listLines();
    const entries = keySupplierItems(lines).map(({ line, itemKey, fullKey }, index) => {
      const item = this.itemsByKey.get(fullKey) ?? this.itemsByKey.get(itemKey) ?? null;
      return [
        line.id,
        this.linkProduct(update(this.getFacts(line.id), line, index), item),
      ] as const;
    });
    const formerFacts = this.facts.getValue();
    this.facts.setValue(new Map(entries));
    this.writeLines(
      lines.map((line) => {
        const facts = this.getFacts(line.id);
        return facts === formerFacts.get(line.id) ? line : completeLine(line, facts);
      }),
    );
  }

  /** Returns `facts` itself when nothing changes, so that its line is left alone. */
  private linkProduct(facts: LineFacts, item: SupplierProduct | null): LineFacts {
    const product = facts.typedFields.includes("productId") ? facts.product : item;
    const lastOrder =
      product?.productId === item?.productId
        ? item
        : (this.itemsByProduct.get(product?.productId) ?? null);
    return product === facts.product && lastOrder === facts.lastOrder
      ? facts
      : { ...facts, product, lastOrder };
  }

  /** In one write, because each one copies all the form's values. */
  private writeLines(lines: ReviewLine[]): void {
    const currentLines = this.listLines();
    const changedNames = lines.flatMap((line, index) =>
      COMPARED_FIELDS.filter((field) => line[field] !== currentLines[index]?.[field]).map(
        (field) => `lines.${index}.${field}` as const,
      ),
    );
    if (changedNames.length === 0) return;
    this.form.setValue("lines", lines);
    this.form.clearErrors(changedNames);
  }
}
