/** A Blob, as the PlainFile that device services hand to the app. */
export function plainFileOf(blob, name = blob.name) {
  const uri = URL.createObjectURL(blob);
  return {
    blob,
    uri,
    name,
    size: blob.size,
    mimeType: blob.type || null,
    read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    release: async () => URL.revokeObjectURL(uri),
  };
}

/** The browser's file chooser, which also stands in for the camera and the scanner. */
export const chooseFiles = ({ types = [], multiple = false }) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: types.join(), multiple });
    input.onchange = () => resolve([...input.files].map((file) => plainFileOf(file)));
    input.oncancel = () => resolve([]);
    input.click();
  });
