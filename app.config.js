// Adds a check to app.json: the server's address is compiled into a release, and cannot be set later.
module.exports = ({ config }) => {
  const isRelease = process.env.NODE_ENV === 'production';
  if (isRelease && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error(
      'A release needs EXPO_PUBLIC_API_URL set to the https:// address of the server.',
    );
  }
  return config;
};
