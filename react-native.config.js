// On Android the library wraps Google's Maps SDK, which reports to Google. Only a key opts in.
module.exports = {
  dependencies: process.env.GOOGLE_MAPS_API_KEY
    ? {}
    : { 'react-native-maps': { platforms: { android: null } } },
};
