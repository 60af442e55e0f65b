// The ad SDK is linked only into a build that has ad ids.
const { adAppIds } = require('./plugins/ad-ids');

module.exports = {
  dependencies: adAppIds()
    ? {}
    : { 'react-native-google-mobile-ads': { platforms: { android: null, ios: null } } },
};
