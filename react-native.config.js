// Without this file, `npm run ios` skips CocoaPods and fails in a fresh clone.
module.exports = {
  project: {ios: {automaticPodsInstallation: true}},
};
