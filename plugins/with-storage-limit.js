const { AndroidConfig } = require("expo/config-plugins");

/** AsyncStorage caps its Android database at 6 MB by default, which is about 35,000 attempts. */
const MAX_DATABASE_SIZE_MB = 100;

module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [
    {
      propName: "AsyncStorage_db_size_in_MB",
      propValueGetter: () => String(MAX_DATABASE_SIZE_MB),
    },
  ],
  "withStorageLimit",
);
