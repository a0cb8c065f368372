export const nudge = () => {};
