/** Takes over the system's Back, until the returned function is called. The latest caller wins. */
export type InterceptBack = (onBack: () => void) => () => void;
