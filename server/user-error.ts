/** A mistake by the operator, whose message is all that they need to see. */
export class UserError extends Error {}
