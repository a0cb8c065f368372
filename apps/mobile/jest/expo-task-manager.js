export const defined = new Map();

export const defineTask = (name, run) => void defined.set(name, run);
