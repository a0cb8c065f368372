/** Adds to app.json the server whose invite links open the app. Both systems must be told its name at build time. */
module.exports = ({ config }) => {
  const host = process.env.OBT_LINK_HOST;
  if (!host) return config;
  const invites = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host, pathPrefix: '/join/' }],
  };
  return {
    ...config,
    android: { ...config.android, intentFilters: [...config.android.intentFilters, invites] },
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
  };
};
