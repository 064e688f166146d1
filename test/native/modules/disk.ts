import type { StandIns } from '../registry';

interface KeychainOptions {
  service: string;
  accessible?: string;
}

interface Entry {
  key: string;
  value: string;
}

/** What outlasts the app's process. */
export class Disk {
  readonly keychain = new Map<string, KeychainOptions & { username: string; password: string }>();
  private readonly databases: Record<string, Map<string, string>> = {};

  readonly modules: StandIns = {
    RNKeychainManager: {
      getGenericPasswordForOptions: async ({ service }: KeychainOptions) =>
        this.keychain.get(service) ?? false,
      setGenericPasswordForOptions: async (
        options: KeychainOptions,
        username: string,
        password: string
      ) => void this.keychain.set(options.service, { ...options, username, password }),
      resetGenericPasswordForOptions: async ({ service }: KeychainOptions) =>
        this.keychain.delete(service),
    },
    RNAsyncStorage: {
      getValues: async (name: string, keys: string[]) =>
        keys.map(key => ({ key, value: this.open(name).get(key) ?? null })),
      setValues: async (name: string, entries: Entry[]) =>
        entries.forEach(({ key, value }) => this.open(name).set(key, value)),
      removeValues: async (name: string, keys: string[]) =>
        keys.forEach(key => this.open(name).delete(key)),
      getKeys: async (name: string) => [...this.open(name).keys()],
      clearStorage: async (name: string) => this.open(name).clear(),
    },
    // Every folder is there, and empty.
    FileAccess: {
      getConstants: () => ({
        CacheDir: '/cache',
        DocumentDir: '/documents',
        LibraryDir: '/library',
      }),
      exists: async () => true,
      ls: async () => [],
    },
    PhotoCache: { clear: async () => undefined },
  };

  private open(name: string): Map<string, string> {
    return (this.databases[name] ??= new Map());
  }
}
