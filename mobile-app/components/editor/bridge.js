import { createListeners } from '../../utils/listeners.js';
import { applyPatch } from './patches.js';

const LONGEST_FLUSH_MS = 600;
const FIRST_STATUS = {
  active: [],
  possible: [],
  selection: [],
  isFocused: false,
  href: null,
  language: null,
  linkQuery: null,
};

/**
 * The app's side of the editor, which on a phone lives in a WebView that the system may kill.
 *
 * The document here is the true one: every edit arrives at once as a patch, and a page that starts
 * or restarts asks for it. A command is kept until it is answered, so neither start loses one.
 */
export function createBridge(initialDoc) {
  let doc = initialDoc;
  let status = FIRST_STATUS;
  let page = null;
  let lastId = 0;
  let isCovered = false;
  let heldFocus = null;
  const unanswered = new Map();
  const reports = createListeners();

  function run(name, value = null) {
    lastId += 1;
    const command = { id: lastId, name, value };
    return new Promise((resolve) => {
      unanswered.set(command.id, { command, resolve });
      if (page) deliver(command);
    });
  }

  function deliver(command) {
    // Android shows the keyboard only for a WebView that holds the native focus.
    if (command.name === 'focus') page.requestFocus?.();
    page.run(command);
  }

  /** @param {'start' | 'end'} [place] By default, where the caret last was. */
  function focus(place) {
    if (isCovered) heldFocus = { place };
    else run('focus', place);
  }

  return {
    run,
    focus,
    getDoc: () => doc,
    getStatus: () => status,

    /** Hears each report, once the document and the status reflect it. */
    subscribe: reports.subscribe,

    /** The page has started, or started again, and takes commands through this handle. */
    connect(handle) {
      page = handle;
      for (const { command } of [...unanswered.values()]) deliver(command);
    },

    /** @param {{ patch?, status?, caret?, answer?, event? }} report */
    hear(report) {
      if (report.patch) doc = applyPatch(doc, report.patch);
      status = report.status ?? status;
      reports.tell(report);
      unanswered.get(report.answer?.id)?.resolve(report.answer.value);
      unanswered.delete(report.answer?.id);
    },

    /** The document with every keystroke so far. Messages keep their order, so one round trip is enough. */
    flush: () =>
      new Promise((resolve) => {
        if (!page) return resolve(doc);
        const timer = setTimeout(() => resolve(doc), LONGEST_FLUSH_MS);
        return run('echo').then(() => {
          clearTimeout(timer);
          resolve(doc);
        });
      }),

    /** A WebView keeps its keyboard up under a sheet, another screen or the lock, unless it is told. */
    setCovered(covered) {
      isCovered = covered;
      if (covered && status.isFocused) run('blur');
      if (!covered && heldFocus) focus(heldFocus.place);
      heldFocus = null;
    },
  };
}
