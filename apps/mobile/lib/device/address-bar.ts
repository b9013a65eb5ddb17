/** A phone has no address bar; see the web twin. */
export const forgetAddress = (): void => undefined;
