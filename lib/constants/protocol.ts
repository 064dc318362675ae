/** Identifiers and limits of docs/protocol.md. */

export const PROTOCOL_VERSION = 1;
export const DEFAULT_PORT = 24816;
export const PAIRING_CODE_LENGTH = 6;

/** The instance id of a session's main plugin. */
export const MAIN_INSTANCE_ID = 0;

export const DEFAULT_BEATS_PER_MINUTE = 120;
/** The lowest value of `VolumeBody.gainDb`, which means silence. */
export const SILENT_GAIN_DB = -60;

export const MAX_KNOB_COUNT = 8;
export const MAX_SNAPSHOT_COUNT = 8;
export const MAX_EFFECT_COUNT = 4;
export const MAX_SESSION_COUNT = 64;
/** Per pairing key. It leaves room for the sockets of lost links, which a host closes after 8 s. */
export const MAX_CONTROL_SOCKET_COUNT = 32;
export const MAX_FRAME_COUNT = 8192;
export const MAX_EVENT_COUNT = 4096;
export const MAX_REQUEST_BODY_BYTES = 4096;
