// An Expo config plugin. Android caps AsyncStorage at 6 MB, which a full queue beside a very large night would pass.
const { withGradleProperties } = require('expo/config-plugins');

const property = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '50' };

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [...gradle.modResults.filter((line) => line.key !== property.key), property];
    return gradle;
  });
