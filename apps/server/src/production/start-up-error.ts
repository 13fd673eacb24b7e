/** A reason for not starting that whoever runs the command can put right. It prints without a stack. */
export class StartUpError extends Error {}
