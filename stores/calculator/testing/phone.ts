// The real stores on a pretend phone, driven as the screens drive them. Import it before anything that uses a store.

const mockStorage = new Map();
const mockRoutes = [];

jest.mock('react-native', () => ({ Platform: { OS: 'web' } }));
jest.mock('expo-router', () => {
  const go = (href) => mockRoutes.push(href);
  return { router: { navigate: go, dismissTo: go } };
});
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('@/lib/device/network', () => ({}));
jest.mock('@/lib/device/touch', () => ({}));
jest.mock('@/stores/app/diagnostics', () => ({ reportError: jest.fn() }));
jest.mock('@/lib/device/storage', () => ({
  deviceStorage: {
    getItem: async (key) => mockStorage.get(key) ?? null,
    setItem: async (key, text) => void mockStorage.set(key, text),
    removeItem: async (key) => void mockStorage.delete(key),
    getAllKeys: async () => [...mockStorage.keys()],
    multiGet: async (keys) => keys.map((key) => [key, mockStorage.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, text]) => mockStorage.set(key, text)),
    multiRemove: async (keys) => keys.forEach((key) => mockStorage.delete(key)),
  },
}));

const settle = () => new Promise((resolve) => setImmediate(resolve));

// Pure modules hold no state, so a restart need not load them again.
for (const pure of ['valibot', 'zustand', 'react', '@calc/contract', '@/lib/calculators/catalogue']) {
  const loaded = jest.requireActual(pure);
  jest.doMock(pure, () => loaded);
}

async function launch() {
  jest.resetModules();
  const stores = Object.assign(
    {},
    ...[
      '@/lib/calculators/catalogue',
      '@/stores/account/billing',
      '@/stores/account/profile',
      '@/stores/app/notice',
      '@/stores/app/profile-storage',
      '@/stores/app/settings',
      '@/stores/calculator/coverage',
      '@/stores/calculator/coverage-record',
      '@/stores/calculator/defaults',
      '@/stores/calculator/editing',
      '@/stores/calculator/new-work',
      '@/stores/calculator/saved-edits',
      '@/stores/calculator/stored-ticks',
      '@/stores/projects/catch-up',
      '@/stores/projects/destination',
      '@/stores/projects/job',
      '@/stores/projects/latest-jobs',
      '@/stores/projects/library',
      '@/stores/projects/progress',
      '@/stores/projects/records',
    ].map((name) => jest.requireActual(name)),
  );
  stores.watchProfile();
  await Promise.all([stores.useSettings.load(), stores.useBilling.load(), stores.loadRecords()]);
  stores.followCoverage();
  await stores.loadAllTicks();
  const fromStore = { isPro: true, plan: 'yearly', expiresAt: Date.now() + 1e10, lastCheckedAt: Date.now() };
  await stores.useBilling.update({ fromStore });
  return stores;
}

function hold(stored) {
  mockStorage.clear();
  Object.entries(stored).forEach(([key, text]) => mockStorage.set(key, text));
}

/** `stored` is what the device holds at the start, by key. */
export async function startPhone(stored = {}) {
  await settle();
  hold(stored);
  let app = await launch();
  let editing;

  async function show(type, savedId) {
    editing = { item: app.findCalculator(type), savedId };
    await Promise.all([
      app.newWorkFor(editing.item).useDraft.load(),
      app.savedEditsFor(editing.item).useEdits.load(),
    ]);
  }
  const followRoute = () => show(mockRoutes.at(-1).params.type, mockRoutes.at(-1).params.saved);
  const worksheet = () => app.worksheetFor(editing);

  const phone = {
    /** The stores themselves, until the next restart. */
    app: () => app,
    worksheet,
    stored: () => Object.fromEntries(mockStorage),
    openTile: (type) => show(type),
    async openSaved(id) {
      await app.openSaved(app.library.calculation(id));
      await followRoute();
    },
    async addTo(projectId, type) {
      await app.addCalculationTo(projectId, app.findCalculator(type));
      await followRoute();
    },
    async openLink(type, form) {
      await show(type);
      worksheet().openLink(form);
    },
    key: (changes) => worksheet().edit(changes),
    choose: (changes) => worksheet().applyResultChoice(changes),
    calculate() {
      jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
      return worksheet().calculate();
    },
    preset: (label) =>
      worksheet().applyPreset(worksheet().calculator.presets.find((preset) => preset.label === label)),
    clear: () => worksheet().clear(),
    recent: async () => (await phone.recentRows()).map((row) => row.calculation),
    async recentRows() {
      await settle();
      return JSON.parse((await app.profileStorage().getItem(`recent/${editing.item.type}`)) ?? '{"items":[]}')
        .items;
    },
    restore: (calculation, owner) => worksheet().restore({ calculation, owner }),
    async tapRecent(at) {
      const rows = await phone.recentRows();
      const row = rows[at % rows.length];
      worksheet().restore(row);
      return row;
    },
    putAside: () =>
      worksheet()
        .draft()
        .putAside.map(({ form }) => form),
    bringBack: (form) => worksheet().bringBack(form),
    changeSettings: (changes) => app.changeDefaults(changes),

    /** Opens the save sheet, does what is given, and presses its main button. Null when there is nothing to save. */
    async save({ label, floor, pick, way, newProject, then, meanwhile } = {}) {
      const saving = app.startSaving(editing);
      if (!saving) return null;
      await meanwhile?.();
      if (label) app.typeLabel(editing, label);
      if (floor) app.useDestination.setState({ floor });
      if (newProject || !saving.projects.length)
        app.useDestination.setState({ newName: newProject ?? 'Job' });
      const id = await app.save(saving, app.saveChoice(saving, { mode: pick, way }), then);
      if (editing.savedId) await show(editing.item.type, id);
      return id;
    },
    archive: (projectId) => app.operations.setArchived(projectId, true),
    async recordedCoverage() {
      await settle();
      return app.coverageInRecords();
    },
    /** As a sync or a restore would. */
    async receiveCoverage(rates) {
      await app.recordCoverage(rates);
      await settle();
    },
    /** Changes a saved calculation's record behind the screen, as a sync or a restore does. */
    async receive(id, changes) {
      const { calculation: was } = app.library.calculation(id);
      const calculator = app.findCalculator(was.type).load();
      const calculation = calculator.run(was.type, { ...calculator.formOf(was), ...changes }, was.settings);
      await app.operations.editCalculation(id, { calculation });
    },
    rename: (id, label) => app.operations.editCalculation(id, { label }),
    clashes: () =>
      worksheet()
        .draft()
        .clashes?.map(({ path }) => path) ?? [],
    settle: (side) => worksheet().settle(side),
    bringBackSaved: (removed) => app.operations.undo(removed),
    deleteSaved: (id) => app.operations.deleteCalculation(id),

    async signIn(uid) {
      await settle();
      await app.records.join(uid);
      await settle();
    },
    typeInSaveSheet({ label, newName }) {
      app.typeLabel(editing, label);
      app.useDestination.setState({ newName });
    },
    typedInSaveSheet: () =>
      [...Object.values(app.useTypedLabels.getState()), app.useDestination.getState().newName].filter(
        Boolean,
      ),

    notice: () => app.useNotice.getState().notice,
    dismissNotice: () => app.dismissNotice(),
    async undo() {
      const { action } = phone.notice();
      expect(action.label).toBe('Undo');
      app.dismissNotice();
      await action.run();
    },
    /** Comes back on the same screen, as a reload does. With `only`, the device holds nothing else. */
    async restart(only) {
      await settle();
      if (only) hold(only);
      app = await launch();
      if (editing) await show(editing.item.type, editing.savedId);
    },

    form: () => worksheet().filled(),
    shown: () => worksheet().draft().shown,
    gold: () => `${phone.shown().results.goldText} ${phone.shown().primaryUnit}`.trim(),
    /** The record that the screen says "Saved as" of, if it does. */
    savedAs() {
      const saved = app.library.calculation(worksheet().draft().savedId ?? '');
      return app.isSavedAs(worksheet(), saved) ? saved : null;
    },
    saved: (id) => app.library.calculation(id),
    allSaved: () => app.library.projects().flatMap((project) => project.calculations),
    projectNamed: (name) => app.library.projects().find((project) => project.name === name),
  };
  return phone;
}
