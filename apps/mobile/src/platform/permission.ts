type Answer = () => Promise<{ granted: boolean }>;

/** Android takes the app from the front to ask, even for what it has granted, and leaving the front locks the app. */
export const obtainPermission = async (check: Answer, ask: Answer) => (await check()).granted || (await ask()).granted;
