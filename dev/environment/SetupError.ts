/** A problem that the developer can fix, printed as one line with no stack. */
export class SetupError extends Error {}
