const fs = require('node:fs');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Installs `icon`, a white 96 px PNG, as the `ic_notification` drawable that src/native/notifications.js names. */
module.exports = function withNotificationIcon(config, { icon }) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const directory = path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
      fs.mkdirSync(directory, { recursive: true });
      fs.copyFileSync(path.join(projectRoot, icon), path.join(directory, 'ic_notification.png'));
      return modConfig;
    },
  ]);
};
