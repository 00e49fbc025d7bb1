/** As much of Firebase as the app needs to render. The other suites use the real SDK and the emulators. */
export const backend = {};

const listeners = new Set();
const announce = () => [...listeners].forEach((listener) => listener());

function listen(listener) {
  listeners.add(listener);
  queueMicrotask(() => listeners.has(listener) && listener());
  return () => listeners.delete(listener);
}

export function resetBackend(documents) {
  Object.assign(backend, { documents, signedIn: true, calls: [], updated: [], callsToFail: 0, restarts: 0 });
}

export const auth = {
  onAuthStateChanged: (_auth, next) => listen(() => next(backend.signedIn ? { uid: 'me' } : null)),
  async signOut() {
    backend.signedIn = false;
    announce();
  },
};

const ignored = () => undefined;

export const firestore = {
  ...Object.fromEntries(['collection', 'query', 'where', 'orderBy', 'limit'].map((name) => [name, ignored])),
  disableNetwork: async () => backend.restarts++,
  enableNetwork: ignored,
  doc: (_db, path, id) => `${path}/${id}`,
  updateDoc: async (path) => backend.updated.push(path),
  onSnapshot: (path, _options, observer) =>
    listen(() =>
      (observer.next ?? observer)({
        metadata: { fromCache: false },
        docs: [],
        data: () => backend.documents[path],
      }),
    ),
};

const USER_CHANGES = {
  addRole: ({ role }) => ({ roles: [role] }),
  registerPushToken: (device) => ({ devices: { phone: { ...device, registeredAt: 0 } } }),
  releasePushToken: () => ({ devices: {} }),
};

export const functions = {
  httpsCallable:
    () =>
    async ({ name, input }) => {
      await Promise.resolve();
      if (backend.callsToFail-- > 0) throw new Error('The server did not answer');
      backend.calls.push([name, input]);
      backend.documents['users/me'] = { ...backend.documents['users/me'], ...USER_CHANGES[name]?.(input) };
      announce();
      return { data: null };
    },
};
