/** A computation that yields after each step of about a millisecond. */
export type Steps<Value> = Generator<void, Value, void>

/** A value that is computed in steps, so that the caller can spread the work over several tasks. */
export class IncrementalValue<Value> {
  private result: IteratorResult<void, Value> = { done: false, value: undefined }

  constructor(private readonly steps: Steps<Value>) {}

  get isComputed(): boolean {
    return this.result.done === true
  }

  runSteps(stepCount: number): void {
    for (let index = 0; index < stepCount && !this.result.done; index++) {
      this.result = this.steps.next()
    }
  }

  /** Runs the remaining steps first. */
  getValue(): Value {
    while (!this.result.done) this.result = this.steps.next()
    return this.result.value
  }
}

export function runAllSteps<Value>(steps: Steps<Value>): Value {
  return new IncrementalValue(steps).getValue()
}
