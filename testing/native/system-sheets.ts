import { createElement, useLayoutEffect } from 'react';
import { Platform } from 'react-native';

import { checkAddress, lenient, OUTSIDE_THE_PROJECT, putFile } from './file-system';

// The share sheet and the document picker, refusing what their native modules refuse.

const DISMISSAL_MS = 100;
const NEVER = new Promise(() => {});

export const system = {
  /** What has reached a share sheet that stayed up, as `{ name, bytes, options }`. */
  shared: [],
  /** False for a share sheet that never says it has closed. */
  settles: true,
  /** The bytes of the file that the user will pick. */
  toPick: null,
};

let modals = 0;
let dismissedAt = -Infinity;
let sharePending = false;
let closeWithModal = [];

export function resetSystem() {
  Object.assign(system, { shared: [], settles: true, toPick: null });
  [dismissedAt, sharePending, closeWithModal] = [-Infinity, false, []];
}

/** Wraps react-native-screens' item, to know when the app's own sheets come and go. */
export const watchingModals = (Item) =>
  function WatchedItem(props) {
    const modal = props.stackPresentation === 'transparentModal';
    useLayoutEffect(() => {
      if (!modal) return;
      modals++;
      return () => {
        modals--;
        dismissedAt = Date.now();
        closeWithModal.splice(0).forEach((close) => close());
      };
    }, [modal]);
    return createElement(Item, props);
  };

/** UIKit drops what is presented during a dismissal, and takes down what was presented from a dismissed sheet. */
function presents(onTakenDown = () => {}) {
  if (Platform.OS !== 'ios') return true;
  if (modals) closeWithModal.push(onTakenDown);
  return Date.now() - dismissedAt >= DISMISSAL_MS;
}

export const sharing = {
  shareAsync: jest.fn(async (uri, options) => {
    if (Platform.OS === 'android' && sharePending)
      throw Object.assign(new Error('Another share request is being processed now.'), {
        code: 'ERR_SHARING_IN_PROGRESS',
      });
    checkAddress(uri);
    const name = decodeURIComponent(uri.split('/').pop());
    const bytes = Buffer.from(new lenient.File(uri).bytesSync());
    if (!presents(() => system.shared.pop())) return NEVER;
    system.shared.push({ name, bytes, options });
    sharePending = !system.settles;
    if (sharePending) return NEVER;
  }),
};

export const documentPicker = {
  getDocumentAsync: jest.fn(async ({ copyToCacheDirectory = true } = {}) => {
    // No test picks a file from an open sheet, so one that is still there is on its way out.
    if (!presents() || (Platform.OS === 'ios' && modals)) return NEVER;
    if (!system.toPick) return { canceled: true, assets: null };
    if (Platform.OS === 'ios' && !copyToCacheDirectory) throw new Error('The file is outside the sandbox');
    const copy = `${Platform.OS === 'ios' ? lenient.Paths.cache.uri : OUTSIDE_THE_PROJECT}DocumentPicker/1.json`;
    const uri = copyToCacheDirectory ? copy : 'content://downloads/document/raw%3Abackup.json';
    return { canceled: false, assets: [{ uri: await putFile(uri, system.toPick) }] };
  }),
};
