// Anyone can send feedback, and the operator reads it in a terminal.
const CONTROLS = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

const spellOut = (control) => `\\u${control.charCodeAt(0).toString(16).padStart(4, '0')}`;
const harmless = (line) => line.replaceAll('\t', '  ').replace(CONTROLS, spellOut);

/** The margin keeps a message from passing for another entry's heading. */
const quoted = (text, margin) => text.split(/\r?\n/).map((line) => margin + harmless(line));

export const describeFeedback = ({ number, receivedAt, appVersion, message, log }) =>
  [
    `#${number}  ${receivedAt.toISOString()}  app ${harmless(appVersion)}`,
    ...quoted(message, '  > '),
    ...(log ? quoted(log, '  log: ') : []),
  ].join('\n');
