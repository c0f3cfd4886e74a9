import { TimeSlicer } from "@joinery/shared/TimeSlicer";

export interface TaskOptions {
  /** Makes the task reject. */
  signal?: AbortSignal;
  /** `fraction` is between 0 and 1. */
  onProgress?(fraction: number): void;
}

/** Long work that can be canceled, and that reports its progress once per time slice. */
export class SlicedTask extends TimeSlicer {
  private fraction = 0;

  constructor(private readonly options: TaskOptions = {}) {
    super(options.signal);
  }

  /** The reported progress never decreases, so a short second pass does not restart it. */
  override yieldIfDue(fraction = 0): Promise<void> {
    this.fraction = Math.max(this.fraction, fraction);
    if (this.isDue()) this.options.onProgress?.(this.fraction);
    return super.yieldIfDue();
  }
}
