/** The highest discount or fee. A slip of the finger must not give the scheme's money away. */
export const MAX_RATE = 0.5;
