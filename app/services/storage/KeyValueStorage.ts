export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>
  getMany(keys: string[]): Promise<Record<string, string | null>>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}
