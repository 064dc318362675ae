/** The size of StateHeader in daw/src/protocol.h. */
const STATE_HEADER_BYTES = 1048;
const DOCUMENT_BYTE_COUNT_OFFSET = 20;

interface SavedDocument {
  version: number;
  pluginState: { stateBlob: string | null; paramMap: number[] } & Record<string, unknown>;
}

export function readDocument(state: Buffer): SavedDocument {
  return JSON.parse(state.subarray(STATE_HEADER_BYTES).toString()) as SavedDocument;
}

export function editDocument(state: Buffer, edit: (document: SavedDocument) => void): Buffer {
  const document = readDocument(state);
  edit(document);
  const edited = Buffer.concat([state.subarray(0, STATE_HEADER_BYTES), Buffer.from(JSON.stringify(document))]);
  edited.writeUInt32LE(edited.length - STATE_HEADER_BYTES, DOCUMENT_BYTE_COUNT_OFFSET);
  return edited;
}
