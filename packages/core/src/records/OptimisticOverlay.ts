import type { EntityType } from "@joinery/shared/records";
import { groupByKey } from "../common/collections";
import type { RecordWrite } from "./applyWrite";

/** Committed values by id, and the writes to them whose transactions have not settled. */
export class OptimisticOverlay<Type extends EntityType, Value extends { id: string }> {
  committedValues = new Map<string, Value>();
  /** Oldest first. */
  private readonly pendingBatches = new Set<Map<string, RecordWrite<Type>[]>>();

  constructor(private readonly publishValues: (changedIds: Iterable<string>) => void) {}

  /** Shows `writes` at once. Call the returned function when their transaction has settled. */
  applyPendingWrites(writes: readonly RecordWrite<Type>[]): () => void {
    const batch = groupByKey(writes, ({ id }) => id);
    this.pendingBatches.add(batch);
    this.publishValues(batch.keys());
    return () => {
      this.pendingBatches.delete(batch);
      this.publishValues(batch.keys());
    };
  }

  getPendingIds(): string[] {
    return [...this.pendingBatches].flatMap((batch) => [...batch.keys()]);
  }

  resolveValue(id: string): Value | undefined {
    let value = this.committedValues.get(id);
    for (const batch of this.pendingBatches) {
      for (const write of batch.get(id) ?? []) {
        if (write.operation === "delete") value = undefined;
        else if (value || write.operation === "create")
          value = { ...(value as Value), id, ...write.fields };
      }
    }
    return value;
  }
}
