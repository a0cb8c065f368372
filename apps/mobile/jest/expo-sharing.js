export const shared = [];

export const shareAsync = async (uri, { mimeType }) => void shared.push({ uri, mimeType });
