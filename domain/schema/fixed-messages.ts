/** The English of failures that the app also words in its own language, and knows by this text. */
export const FIXED_MESSAGES = {
  diskFull: "The server's disk is full",
  diskFails: "The server's disk cannot be read or written. It may be full",
  readOnly: "The server's database is read-only",
  damaged: "The server's database is damaged",
  busy: "The server's database is locked by another program",
  unreachable: "The server's database cannot be reached",
  internal: 'The server could not finish the request',
  tooLarge: 'The change is too large to send',
} as const;
