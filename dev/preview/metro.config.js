const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];
// Each new screenshot would otherwise trigger a Fast Refresh.
config.resolver.blockList.push(/[\\/]artifacts[\\/](playwright|screenshots)[\\/]/);

module.exports = config;
