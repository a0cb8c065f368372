export const felt = [];
export const AndroidHaptics = { Long_Press: 'long-press' };
export const impactAsync = async () => void felt.push('impact');
export const performAndroidHapticsAsync = async (type) => void felt.push(type);
