import { expect } from 'vitest';

const upload = ({ name, bytes }) => ({ name, mimeType: 'application/octet-stream', buffer: bytes });

/** Runs in the page: every record of async-storage's database, as text by key. */
async function readStorage() {
  const result = request =>
    new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
  const database = await result(indexedDB.open('warmread'));
  const [name] = database.objectStoreNames;
  const store = database.transaction(name).objectStore(name);
  const [keys, values] = await Promise.all([result(store.getAllKeys()), result(store.getAll())]);
  database.close();
  return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
}

/** What a user can do, by the words and roles on screen. */
export function createDriver(page) {
  const controls = page.locator('#controls');
  const find = (role, name) => page.getByRole(role, { name, exact: true }).last();
  const text = words => page.getByText(words).and(page.locator(':visible:not(#controls *)'));
  const apiCalls = [];
  page.on('request', request => /\/(api|fault)\//.test(request.url()) && apiCalls.push(request));

  const app = {
    page,
    controls,
    apiCalls,
    find,
    text,
    tap: name => find('button', name).click(),
    pick: name => find('radio', name).click(),
    type: (label, value) => find('textbox', label).fill(value),
    see: words =>
      expect.poll(() => text(words).count(), { message: String(words) }).toBeGreaterThan(0),
    card: async caption => (await find('group', caption).innerText()).replace(/\s+/g, ' '),
    restart: () => page.reload(),
    /** Works a developer control, also while a dialog holds the focus. */
    flip: label => controls.getByText(label, { exact: true }).dispatchEvent('click'),
    storage: () => page.evaluate(readStorage),

    async stored(kind) {
      const entries = Object.entries(await app.storage()).filter(
        ([key]) => key.split('/')[2] === kind
      );
      return entries.map(([, value]) => JSON.parse(value).data);
    },

    async choose(file, button = 'Choose a file') {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(button)]);
      await chooser.setFiles(upload(file));
    },

    share: (...files) => controls.getByLabel('Share a file in').setInputFiles(files.map(upload)),

    /** From Participant confirm to Stats, as the first sender. */
    async confirm() {
      await find('radiogroup', 'Which one is you?').getByRole('radio').first().click();
      await app.tap('See the stats');
      await app.see('Median reply time');
    },

    async importChat(file) {
      await app.choose(file);
      await app.confirm();
    },

    async previewAndAgree() {
      await app.tap('Preview');
      await app.tap('Done');
      await app.tap('Agree');
    },

    async firstReading() {
      await app.tap('Get AI reading');
      await app.previewAndAgree();
      await app.see('interest score');
    },

    /** From a reading, asks for another. */
    async askAgain() {
      await app.tap('Back');
      await app.tap('Get AI reading');
      await app.tap('Send');
    },

    /** From Home and back. */
    async subscribe() {
      await app.tap('Settings');
      await app.tap('See Premium');
      await app.tap('Subscribe');
      await app.see('Premium · Yearly');
      await app.tap('Back');
    },
  };
  return app;
}
