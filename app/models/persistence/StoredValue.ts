import { compareShallow, observable, runInAction, when } from "mobx"
import pLimit from "p-limit"

import type { StorageReader } from "./StorageReader"
import type { StorageWriter } from "./StorageWriter"

/** The observable value of one key. It holds its defaults until loaded, and if it is unreadable. */
export class StoredValue<T extends object> {
  /** Each field is observed separately. Its content is immutable. */
  readonly value: Readonly<T>

  private readonly status = observable({ isLoaded: false })
  private readonly runExclusively = pLimit(1)
  /** The changes of each unfinished saveValue call. */
  private readonly pendingSaves = new Set<Partial<T>>()

  constructor(
    private readonly key: string,
    defaults: T,
    private readonly reader: StorageReader,
    private readonly writer: StorageWriter
  ) {
    this.value = observable({ ...defaults }, undefined, { deep: false })
  }

  get isLoaded(): boolean {
    return this.status.isLoaded
  }

  /**
   * It never rejects. A migrated value is written back in the current format. If the stored value
   * is unreadable, `fallback` overrides the defaults.
   */
  async loadValue(fallback?: Partial<T>): Promise<void> {
    const [result] = await this.reader.readValues([this.key])
    if (this.isLoaded) return
    const isFallbackUsed = fallback !== undefined && this.reader.hasReadFailed(this.key)
    runInAction(() => {
      Object.assign(this.value, isFallbackUsed ? fallback : result?.value)
      this.status.isLoaded = true
    })
    if (result?.isMigrated) this.writer.enqueueWrite(this.key, result.value)
    if (isFallbackUsed) {
      // Quarantine empties the key, so the next start would otherwise use the plain defaults.
      when(
        () => !this.reader.protectedKeys.has(this.key),
        () => this.writer.enqueueWrite(this.key, { ...this.value })
      )
    }
  }

  /** Applies `changes` at once, or after loading, and writes them in the background. */
  updateValue(changes: Partial<T>): void {
    if (!this.isLoaded) {
      when(
        () => this.isLoaded,
        () => this.updateValue(changes)
      )
      return
    }
    // An earlier save must not undo this update when its write finishes.
    for (const pendingSave of this.pendingSaves) Object.assign(pendingSave, changes)

    const updatedValue = { ...this.value, ...changes }
    if (compareShallow(updatedValue, { ...this.value })) return
    runInAction(() => Object.assign(this.value, changes))
    this.writer.enqueueWrite(this.key, updatedValue)
  }

  /** Applies `changes` once they are stored. Otherwise it rejects and changes nothing. */
  async saveValue(changes: Partial<T>): Promise<void> {
    if (!this.isLoaded) throw new Error(`key "${this.key}" has not been loaded`)

    const pendingSave = { ...changes }
    this.pendingSaves.add(pendingSave)
    try {
      await this.runExclusively(() => this.commitChanges(pendingSave))
    } finally {
      this.pendingSaves.delete(pendingSave)
    }
  }

  /** Waits for the unfinished saves, and resolves with whether the current value is stored. */
  flushValue(): Promise<boolean> {
    return this.runExclusively(() => this.writer.flushKey(this.key))
  }

  private async commitChanges(changes: Partial<T>): Promise<void> {
    const previousValue = { ...this.value }
    const value = { ...previousValue, ...changes }
    let storedValue = previousValue
    try {
      await this.writer.commitChange({ key: this.key, value, previousValue })
      storedValue = value
      runInAction(() => Object.assign(this.value, changes))
    } finally {
      // The commit has overwritten any update that was made in the meantime.
      const currentValue = { ...this.value }
      if (!compareShallow(currentValue, storedValue)) {
        this.writer.enqueueWrite(this.key, currentValue)
      }
    }
  }
}
