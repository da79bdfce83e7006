/** A fault that the operator can fix. The command prints its message as one line, with no stack. */
export class OperatorError extends Error {}
