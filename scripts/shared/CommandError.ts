/** A problem that the person running a command can fix, printed with no stack. */
export class CommandError extends Error {}
