import type { KeyValueStorage } from '@/platform/storage';

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  constructor(private readonly keyPattern: RegExp = /./) {}

  getItem(key: string): Promise<string | null> {
    return Promise.resolve(this.values.get(key) ?? null);
  }

  setItem(key: string, value: string): Promise<void> {
    if (!this.keyPattern.test(key)) {
      return Promise.reject(new Error(`key "${key}" does not match ${this.keyPattern}`));
    }
    this.values.set(key, value);
    return Promise.resolve();
  }

  removeItem(key: string): Promise<void> {
    this.values.delete(key);
    return Promise.resolve();
  }
}
